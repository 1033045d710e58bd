import { useState, type ReactElement } from 'react';

import { ChipButton } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { GradientHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import type { EssaySummary } from '../../domain/essaySummary';
import { EXAM_FORMATS, EXAM_MODES, type ExamMode } from '../../domain/examModes';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { DeleteEssayDialog } from './DeleteEssayDialog';
import { HistoryList } from './HistoryList';
import { ModeFilter } from './ModeFilter';
import { useFocusedSummaries } from './useFocusedSummaries';
import { useHistorySections } from './useHistorySections';

export function HistoryScreen(): ReactElement {
  const summaries = useFocusedSummaries();
  return summaries.length > 0 ? <EssayBrowser summaries={summaries} /> : <EmptyHistory />;
}

function EmptyHistory(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<GradientHeader title="History" />}>
      <EmptyState
        title="No essays yet"
        message="Your drafts and your feedback will be here."
        action={{ label: 'Write an essay', onPress: () => navigation.navigate('Editor') }}
      />
    </Screen>
  );
}

function EssayBrowser({ summaries }: { summaries: EssaySummary[] }): ReactElement {
  const now = useNow();
  const [query, setQuery] = useState('');
  const [chosenMode, setChosenMode] = useState<ExamMode>();
  const [isEditing, setIsEditing] = useState(false);
  const [summaryToDelete, setSummaryToDelete] = useState<EssaySummary>();

  const modes = EXAM_MODES.filter((mode) => summaries.some((summary) => summary.mode === mode));
  const selectedMode = modes.find((mode) => mode === chosenMode);
  const { sections, showNextPage } = useHistorySections(summaries, selectedMode, query, now);
  const hasMatches = sections.length > 0;

  function clearFilters(): void {
    setQuery('');
    setChosenMode(undefined);
  }

  return (
    <Screen
      isScrollable={!hasMatches}
      header={
        <>
          <GradientHeader
            title="History"
            trailing={
              hasMatches && (
                <ChipButton
                  label={isEditing ? 'Done' : 'Edit'}
                  tone="gradient"
                  onPress={() => setIsEditing(!isEditing)}
                />
              )
            }
          >
            <SearchField
              label="Search by title"
              fill="surface"
              query={query}
              onChangeQuery={setQuery}
            />
          </GradientHeader>
          <ModeFilter modes={modes} selectedMode={selectedMode} onSelect={setChosenMode} />
        </>
      }
    >
      {hasMatches ? (
        <HistoryList
          sections={sections}
          filterKey={`${selectedMode}:${query}`}
          now={now}
          isEditing={isEditing}
          onDelete={setSummaryToDelete}
          onEndReached={showNextPage}
        />
      ) : (
        <EmptyState
          icon="search"
          title="No essays match"
          message={
            selectedMode
              ? `We looked only in ${EXAM_FORMATS[selectedMode].label}.`
              : 'Check the spelling, or try fewer words.'
          }
          action={{ label: 'Show all essays', onPress: clearFilters }}
        />
      )}
      {summaryToDelete && (
        <DeleteEssayDialog
          summary={summaryToDelete}
          onClose={() => setSummaryToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
