import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../components/ui/Button';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { Entrance } from '../../components/ui/Entrance';
import { Footer } from '../../components/ui/Footer';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { GAP } from '../../constants/layout';
import type { Exercise } from '../../domain/mistakes/exercise';
import { AnswerCard } from './AnswerCard';
import { AnswerFooter } from './AnswerFooter';
import { MistakeSentenceCard } from './MistakeSentenceCard';
import { useExerciseAttempt, type Outcome } from './useExerciseAttempt';

interface ExerciseViewProps {
  exercise: Exercise;
  header: ReactNode;
  onContinue: (outcome: Outcome) => void;
}

export function ExerciseView({ exercise, header, onContinue }: ExerciseViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const attempt = useExerciseAttempt(exercise);
  const { result } = attempt;

  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - GAP, animated: !isMotionReduced });
  }

  const footer = result ? (
    <Footer>
      <DoubleTapGuard>
        <Button label="Continue" onPress={() => onContinue(result.outcome)} />
      </DoubleTapGuard>
    </Footer>
  ) : (
    <AnswerFooter
      markedText={exercise.excerpt.marked}
      attempt={attempt}
      isCompact={isKeyboardVisible}
    />
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <Entrance>
        {!isKeyboardVisible && (
          <Text variant="title" role="heading">
            Fix the marked part
          </Text>
        )}
        <MistakeSentenceCard exercise={exercise} />
      </Entrance>
      {result && (
        <View onLayout={scrollToAnswer}>
          <Entrance>
            <AnswerCard
              exercise={exercise}
              result={result}
              typedAnswer={attempt.typedAnswer}
              onAcceptTypedAnswer={() => attempt.recordOutcome('correct')}
            />
          </Entrance>
        </View>
      )}
    </Screen>
  );
}
