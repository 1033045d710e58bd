import type { ReactElement } from 'react';

import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { PUZZLES } from '../../content/puzzles';
import { DIFFICULTY_LABELS } from '../../domain/puzzle/puzzle';
import { describeSolvedCount, suggestDifficulty } from '../../domain/puzzle/puzzleSelection';
import { usePuzzleResults } from '../../state/puzzleResults';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function PuzzleRow(): ReactElement {
  const navigation = useAppNavigation();
  const results = usePuzzleResults();
  const difficulty = suggestDifficulty(PUZZLES, results);
  const progressText = `${DIFFICULTY_LABELS[difficulty]} · ${describeSolvedCount(PUZZLES[difficulty], results)}`;
  return (
    <ListRow
      title="Paragraph puzzle"
      subtitle={results.length > 0 ? progressText : 'A two-minute warm-up'}
      leading={<IconSquare icon="shuffle" tone="violet" />}
      onPress={() => navigation.navigate('Puzzle')}
    />
  );
}
