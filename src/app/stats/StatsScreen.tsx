import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { Entrance } from '../../components/ui/Entrance';
import { Header } from '../../components/ui/Header';
import { RowCard } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { listScoredSummaries } from '../../domain/essaySummary';
import type { ExamMode } from '../../domain/examModes';
import { coversMode } from '../../domain/goal/describeGoal';
import { filterByMode } from '../../domain/stats/scoreStats';
import { useEssayStore } from '../../state/essays';
import { usePreferencesStore } from '../../state/preferences';
import { GoalRow } from '../goal/GoalRow';
import type { ScreenProps } from '../navigation/routes';
import { CommonMistakesCard } from './CommonMistakesCard';
import { ModeFilterButton } from './ModeFilterButton';
import { ScoreChartCard } from './ScoreChartCard';
import { SkillAveragesCard } from './SkillAveragesCard';
import { StatTiles } from './StatTiles';
import { VocabularyStats } from './VocabularyStats';

export function StatsScreen({ navigation }: ScreenProps<'Stats'>): ReactElement {
  const storedSummaries = useEssayStore((state) => state.summaries);
  const goal = usePreferencesStore((preferences) => preferences.goal);
  const [mode, setMode] = useState<ExamMode>();
  const allSummaries = useMemo(() => listScoredSummaries(storedSummaries), [storedSummaries]);
  const summaries = useMemo(() => filterByMode(allSummaries, mode), [allSummaries, mode]);
  const isGoalShown = goal && (!mode || coversMode(goal, mode));

  const modeFilter = allSummaries.length > 0 && (
    <ModeFilterButton allSummaries={allSummaries} selectedMode={mode} onSelect={setMode} />
  );
  return (
    <Screen
      header={<Header title="Your progress" onBack={navigation.goBack} trailing={modeFilter} />}
    >
      <Entrance>
        <StatTiles summaries={summaries} />
      </Entrance>
      {summaries.length > 0 ? (
        <>
          <Entrance index={1}>
            <ScoreChartCard summaries={summaries} goal={isGoalShown ? goal : undefined} />
          </Entrance>
          <Entrance index={2}>
            <SkillAveragesCard summaries={summaries} mode={mode} />
            <RowCard>
              <GoalRow />
            </RowCard>
            <CommonMistakesCard summaries={summaries} />
            <VocabularyStats isModeFiltered={mode !== undefined} />
          </Entrance>
        </>
      ) : (
        <EmptyState
          icon="trending-up"
          title="No scores yet"
          message="Get feedback on an essay, and watch your scores grow here."
          action={{ label: 'Write an essay', onPress: () => navigation.navigate('Editor') }}
        />
      )}
    </Screen>
  );
}
