import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import type { MistakeCard } from '../../domain/mistakes/mistakeCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserId } from '../../hooks/useUserId';
import { updateMistakeCard } from '../../state/mistakes';
import { ErrorNotice } from '../shared/ErrorNotice';

interface RemoveCardButtonProps {
  card: MistakeCard;
  onRemoved: () => void;
}

export function RemoveCardButton({ card, onRemoved }: RemoveCardButtonProps): ReactElement {
  const userId = useUserId();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const removal = useAsyncAction(async () => {
    await updateMistakeCard(userId, card, { isRemoved: true });
    onRemoved();
  });

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        label="Remove this card"
        color="textSecondary"
        onPress={openDialog}
        style={styles.button}
      />
      {isDialogOpen && (
        <Dialog
          title="Remove this card?"
          message="Remove it if the correction is wrong. It will not come back, and your essay does not change."
          action={{
            label: 'Remove',
            isDestructive: true,
            isLoading: removal.isRunning,
            onPress: removal.run,
          }}
          onClose={() => setIsDialogOpen(false)}
        >
          <ErrorNotice error={removal.error} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -10 },
});
