import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { Footer } from '../../components/ui/Footer';
import { TextField } from '../../components/ui/TextField';
import type { ExerciseAttempt } from './useExerciseAttempt';

interface AnswerFooterProps {
  markedText: string;
  attempt: ExerciseAttempt;
  /** One row, which leaves room for the sentence while the keyboard is open. */
  isCompact: boolean;
}

/** The field is pinned with its buttons, so the keyboard covers neither. */
export function AnswerFooter({ markedText, attempt, isCompact }: AnswerFooterProps): ReactElement {
  const checkAction = {
    label: 'Check',
    isDisabled: !attempt.canCheck,
    onPress: attempt.checkAnswer,
  };
  return (
    <Footer>
      <TextField
        label={`Your fix for “${markedText}”`}
        placeholder="Type the fix"
        icon="edit-3"
        value={attempt.typedAnswer}
        onChangeText={attempt.setTypedAnswer}
        onSubmitEditing={attempt.checkAnswer}
        // The keyboard's own corrections would give the answer away.
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        trailing={isCompact && <Button {...checkAction} />}
      />
      {!isCompact && (
        <DoubleTapGuard>
          <ButtonRow
            secondary={{ label: 'Show answer', onPress: () => attempt.recordOutcome('revealed') }}
            primary={checkAction}
          />
        </DoubleTapGuard>
      )}
    </Footer>
  );
}
