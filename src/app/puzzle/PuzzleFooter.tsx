import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { Footer } from '../../components/ui/Footer';
import type { Play } from './usePuzzlePlay';

interface PuzzleFooterProps {
  status: Play['status'];
  onCheck: () => void;
  onRetry: () => void;
  onNext: () => void;
}

export function PuzzleFooter({
  status,
  onCheck,
  onRetry,
  onNext,
}: PuzzleFooterProps): ReactElement {
  const nextAction = { label: 'Next puzzle', onPress: onNext };
  return (
    <Footer>
      <DoubleTapGuard resetKey={status}>
        {status === 'ordering' && <Button label="Check" onPress={onCheck} />}
        {status === 'solved' && <Button {...nextAction} />}
        {status === 'failed' && (
          <ButtonRow secondary={{ label: 'Try again', onPress: onRetry }} primary={nextAction} />
        )}
      </DoubleTapGuard>
    </Footer>
  );
}
