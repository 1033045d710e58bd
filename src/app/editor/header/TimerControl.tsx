import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../../components/ui/Chip';
import { Dialog } from '../../../components/ui/Dialog';
import { IconButton } from '../../../components/ui/IconButton';
import { updateDraft } from '../../../domain/editor/editorState';
import {
  createTimer,
  formatCountdown,
  getActiveTimer,
  getDeadline,
  type Timer,
} from '../../../domain/editor/timer';
import { formatCount } from '../../../domain/formatCount';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import { useEditorSession, useEditorState } from '../EditorContext';
import { TimerSheet } from './TimerSheet';

const WARNING_SECONDS = 120;

export function TimerControl(): ReactElement {
  const { updateState } = useEditorSession();
  const activeTimer = useEditorState(({ draft }) => getActiveTimer(draft));
  const [isModalOpen, setIsModalOpen] = useState(false);
  const openModal = (): void => setIsModalOpen(true);
  const closeModal = (): void => setIsModalOpen(false);

  function setTimer(timer: Timer | undefined): void {
    updateState((state) => updateDraft(state, { timer }));
    closeModal();
  }

  if (!activeTimer) {
    return (
      <>
        <IconButton icon="clock" label="Timed writing" onPress={openModal} />
        {isModalOpen && (
          <TimerSheet
            onStart={(minutes) => setTimer(createTimer(minutes, Date.now()))}
            onClose={closeModal}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Countdown timer={activeTimer} onPress={openModal} />
      {isModalOpen && (
        <Dialog
          title="Turn off the timer?"
          message="Your text stays. Your feedback will not show the time you took."
          action={{ label: 'Turn off timer', onPress: () => setTimer(undefined) }}
          closeLabel="Keep timer"
          onClose={closeModal}
        />
      )}
    </>
  );
}

function Countdown({ timer, onPress }: { timer: Timer; onPress: () => void }): ReactElement {
  const seconds = useSecondsUntil(getDeadline(timer));
  return (
    <View style={styles.countdown}>
      <ChipButton
        icon="clock"
        label={formatCountdown(seconds)}
        accessibilityLabel={`Timer: ${formatCount(Math.ceil(seconds / 60), 'minute')} left`}
        tone={seconds > WARNING_SECONDS ? 'filled' : 'warning'}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Wide enough for any digits, so the header does not move each second.
  countdown: { minWidth: 84, marginRight: 8 },
});
