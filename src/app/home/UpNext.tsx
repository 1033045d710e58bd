import maxBy from 'lodash/maxBy';
import type { ReactElement } from 'react';

import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import type { EssaySummary } from '../../domain/essaySummary';
import { usePuzzleResults } from '../../state/puzzleResults';
import { EssayRow } from '../history/EssayRow';
import { useOpenEssay } from '../history/useOpenEssay';
import { MistakesRow } from '../mistakes/MistakesRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { NextTaskRow } from '../practice/NextTaskRow';
import { PuzzleRow } from '../puzzle/PuzzleRow';

interface UpNextProps {
  summaries: EssaySummary[];
  now: number;
}

export function UpNext({ summaries, now }: UpNextProps): ReactElement {
  const navigation = useAppNavigation();
  const openEssay = useOpenEssay();
  const hasPuzzleResults = usePuzzleResults().length > 0;
  const hasScores = summaries.some((summary) => summary.result);
  const unfinishedEssay = maxBy(
    summaries.filter((summary) => !summary.result),
    (summary) => summary.updatedAt,
  );
  return (
    <>
      <SectionHeading title={summaries.length > 0 ? 'Up next' : 'Not sure where to start?'} />
      <RowCard>
        {unfinishedEssay && (
          <EssayRow
            summary={unfinishedEssay}
            now={now}
            onPress={() => openEssay(unfinishedEssay)}
          />
        )}
        <NextTaskRow />
        <MistakesRow />
        <PuzzleRow />
        <ListRow
          title="Ask the tutor"
          subtitle="Any question about writing"
          leading={<IconSquare icon="message-circle" tone="warning" />}
          onPress={() => navigation.navigate('Tutor')}
        />
        {hasPuzzleResults && !hasScores && (
          <ListRow
            title="See stats"
            subtitle="Your puzzle results so far"
            leading={<IconSquare icon="bar-chart-2" tone="info" />}
            onPress={() => navigation.navigate('Stats')}
          />
        )}
      </RowCard>
    </>
  );
}
