import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Exercise } from '../../domain/mistakes/exercise';
import { isAnswerCorrect } from '../../domain/mistakes/isAnswerCorrect';
import { scheduleNextReview } from '../../domain/mistakes/schedule';
import { useUserId } from '../../hooks/useUserId';
import { playLightHaptic, playSuccessHaptic } from '../../services/haptics';
import { updateMistakeCard } from '../../state/mistakes';
import { runInBackground } from '../../state/runInBackground';

export type Outcome = 'correct' | 'incorrect' | 'revealed';

export interface AttemptResult {
  outcome: Outcome;
  dueAt: number;
}

export interface ExerciseAttempt {
  typedAnswer: string;
  setTypedAnswer: (text: string) => void;
  canCheck: boolean;
  checkAnswer: () => void;
  /** Undefined until the answer is checked or revealed. */
  result?: AttemptResult;
  /** Schedules from the card as it was loaded, so a second outcome replaces the first. */
  recordOutcome: (outcome: Outcome) => void;
}

export function useExerciseAttempt(exercise: Exercise): ExerciseAttempt {
  const userId = useUserId();
  const [typedAnswer, setTypedAnswer] = useState('');
  const [result, setResult] = useState<AttemptResult>();
  const canCheck = typedAnswer.trim() !== '';

  function recordOutcome(outcome: Outcome): void {
    const isCorrect = outcome === 'correct';
    const schedule = scheduleNextReview(exercise.card, isCorrect, Date.now());
    runInBackground(updateMistakeCard(userId, exercise.card, schedule));
    setResult({ outcome, dueAt: schedule.dueAt });
    Keyboard.dismiss();
    if (isCorrect) playSuccessHaptic();
    else playLightHaptic();
  }

  function checkAnswer(): void {
    if (canCheck) recordOutcome(isAnswerCorrect(exercise, typedAnswer) ? 'correct' : 'incorrect');
  }

  return { typedAnswer, setTypedAnswer, canCheck, checkAnswer, result, recordOutcome };
}
