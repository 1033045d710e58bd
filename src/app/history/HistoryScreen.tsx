import { useState, type ReactElement } from 'react';

import { ChipButton } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { GradientHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import type { EssaySummary } from '../../domain/essaySummary';
import { EXAM_MODES, type ExamMode } from '../../domain/examModes';
import { useNow } from '../../hooks/useNow';
import { useEssayStore } from '../../state/essays';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { DeleteEssayDialog } from './DeleteEssayDialog';
import { HistoryList } from './HistoryList';
import { ModeFilter } from './ModeFilter';
import { useHistorySections } from './useHistorySections';

export function HistoryScreen(): ReactElement {
  const hasEssays = useEssayStore((state) => state.summaries.length > 0);
  return hasEssays ? <EssayBrowser /> : <EmptyHistory />;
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

function EssayBrowser(): ReactElement {
  const now = useNow();
  const summaries = useEssayStore((state) => state.summaries);
  const [query, setQuery] = useState('');
  const [chosenMode, setChosenMode] = useState<ExamMode>();
  const [isEditing, setIsEditing] = useState(false);
  const [summaryToDelete, setSummaryToDelete] = useState<EssaySummary>();

  const modes = EXAM_MODES.filter((mode) => summaries.some((summary) => summary.mode === mode));
  const selectedMode = modes.find((mode) => mode === chosenMode);
  const sections = useHistorySections(selectedMode, query, now);

  function clearFilters(): void {
    setQuery('');
    setChosenMode(undefined);
  }

  return (
    <Screen
      isScrollable={sections.length === 0}
      header={
        <>
          <GradientHeader
            title="History"
            trailing={
              <ChipButton
                label={isEditing ? 'Done' : 'Edit'}
                tone="gradient"
                onPress={() => setIsEditing(!isEditing)}
              />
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
      {sections.length > 0 ? (
        <HistoryList
          sections={sections}
          now={now}
          isEditing={isEditing}
          onDelete={setSummaryToDelete}
        />
      ) : (
        <EmptyState
          icon="search"
          title="No essays match"
          message="Check the spelling, or try fewer words."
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
