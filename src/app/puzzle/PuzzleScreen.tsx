import { useEffect, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Chip } from '../../components/ui/Chip';
import { Entrance } from '../../components/ui/Entrance';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { PUZZLES } from '../../content/puzzles';
import { formatCount } from '../../domain/formatCount';
import { DIFFICULTIES, DIFFICULTY_LABELS, type Difficulty } from '../../domain/puzzle/puzzle';
import { describeSolvedCount } from '../../domain/puzzle/puzzleSelection';
import { usePuzzleResults } from '../../state/puzzleResults';
import type { ScreenProps } from '../navigation/routes';
import { PuzzleFooter } from './PuzzleFooter';
import { PuzzleReview } from './PuzzleReview';
import { SentenceList } from './SentenceList';
import { SolveRateCard } from './SolveRateCard';
import { usePuzzlePlay, type Play } from './usePuzzlePlay';

const DIFFICULTY_OPTIONS = DIFFICULTIES.map((value) => ({
  value,
  label: DIFFICULTY_LABELS[value],
}));

export function PuzzleScreen({ navigation }: ScreenProps<'Puzzle'>): ReactElement {
  const { play, startPlay, applyMove, checkOrder, retryPlay } = usePuzzlePlay();
  const scrollRef = useAnimatedRef<ScrollView>();

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [play.id, play.status, scrollRef]);

  function changeDifficulty(difficulty: Difficulty): void {
    if (difficulty !== play.difficulty) startPlay(difficulty);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header
          title="Paragraph puzzle"
          onBack={navigation.goBack}
          trailing={<Chip label={formatCount(play.moveCount, 'move')} />}
        />
      }
      footer={
        <PuzzleFooter
          status={play.status}
          onCheck={checkOrder}
          onRetry={retryPlay}
          onNext={() => startPlay(play.difficulty)}
        />
      }
    >
      <SegmentedControl
        options={DIFFICULTY_OPTIONS}
        value={play.difficulty}
        onChange={changeDifficulty}
      />
      <PuzzleHeading play={play} />
      {play.status === 'ordering' ? (
        <SentenceList key={play.id} order={play.order} scrollRef={scrollRef} onMove={applyMove} />
      ) : (
        <Entrance>
          <PuzzleReview play={play} />
          <SolveRateCard />
        </Entrance>
      )}
    </Screen>
  );
}

function PuzzleHeading({ play }: { play: Play }): ReactElement {
  const results = usePuzzleResults();
  return (
    <View>
      <Text variant="title" role="heading">
        {play.puzzle.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {play.status === 'ordering'
          ? 'Hold and drag the sentences into order.'
          : `${describeSolvedCount(PUZZLES[play.difficulty], results)} at this level`}
      </Text>
    </View>
  );
}
