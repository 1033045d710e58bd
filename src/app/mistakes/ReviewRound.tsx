import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { GUTTER } from '../../constants/layout';
import type { Exercise } from '../../domain/mistakes/exercise';
import { ExerciseView } from './ExerciseView';
import { MistakesHeader } from './MistakesHeader';
import { RemoveCardButton } from './RemoveCardButton';
import { RoundSummary } from './RoundSummary';
import type { Outcome } from './useExerciseAttempt';

interface ReviewRoundProps {
  initialExercises: Exercise[];
  onStartRound: () => void;
}

export function ReviewRound({ initialExercises, onStartRound }: ReviewRoundProps): ReactElement {
  const [exercises, setExercises] = useState(initialExercises);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const exercise = exercises[outcomes.length];
  if (!exercise) {
    return (
      <Screen header={<MistakesHeader />}>
        <RoundSummary outcomes={outcomes} onStartRound={onStartRound} />
      </Screen>
    );
  }

  const removeExercise = (): void => setExercises(exercises.filter((other) => other !== exercise));
  const header = (
    <>
      <MistakesHeader
        trailing={<RemoveCardButton card={exercise.card} onRemoved={removeExercise} />}
      />
      <RoundProgress index={outcomes.length} count={exercises.length} />
    </>
  );
  return (
    <ExerciseView
      key={exercise.card.id}
      exercise={exercise}
      header={header}
      onContinue={(outcome) => setOutcomes([...outcomes, outcome])}
    />
  );
}

function RoundProgress({ index, count }: { index: number; count: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.progress}>
      {range(count).map((stepIndex) => (
        <View
          key={stepIndex}
          style={[
            styles.step,
            { backgroundColor: stepIndex <= index ? colors.accent : colors.border },
          ]}
        />
      ))}
      <Text
        variant="caption"
        color="textSecondary"
        style={styles.position}
      >{`${index + 1} of ${count}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  step: { flex: 1, height: 6, borderRadius: 3 },
  position: { marginLeft: 8 },
});
