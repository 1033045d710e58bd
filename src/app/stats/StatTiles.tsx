import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { GAP } from '../../constants/layout';
import type { ScoredSummary } from '../../domain/essaySummary';
import { formatCount } from '../../domain/formatCount';
import { calculateSolveRate } from '../../domain/puzzle/solveRate';
import { calculateAverageScore } from '../../domain/stats/scoreStats';
import { usePuzzleResults } from '../../state/puzzleResults';

/** Scaled with the text, so that the tiles wrap before their figures do. */
const BASE_TILE_WIDTH = 80;

export function StatTiles({ summaries }: { summaries: ScoredSummary[] }): ReactElement {
  const solveRate = calculateSolveRate(usePuzzleResults());
  const solvePercentage = solveRate === undefined ? undefined : `${Math.round(solveRate * 100)}%`;
  const averageScore = summaries.length > 0 ? String(calculateAverageScore(summaries)) : undefined;
  return (
    <View style={styles.tiles}>
      <StatTile
        label={'Average\nscore'}
        figure={averageScore}
        accessibilityLabel={`Average score: ${averageScore ?? 'none yet'}`}
      />
      <StatTile
        label={summaries.length === 1 ? 'Essay\nscored' : 'Essays\nscored'}
        figure={summaries.length.toLocaleString('en-GB')}
        accessibilityLabel={`${formatCount(summaries.length, 'essay')} scored`}
      />
      <StatTile
        label={'Puzzles\nsolved'}
        figure={solvePercentage}
        accessibilityLabel={`Puzzles solved: ${solvePercentage ?? 'none yet'}`}
      />
    </View>
  );
}

interface StatTileProps {
  label: string;
  figure: string | undefined;
  accessibilityLabel: string;
}

function StatTile({ label, figure, accessibilityLabel }: StatTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.tile, { flexBasis: BASE_TILE_WIDTH * fontScale }]}
    >
      <Text variant="title" color={figure ? 'text' : 'textSecondary'}>
        {figure ?? '–'}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: 4, paddingVertical: GAP },
});
