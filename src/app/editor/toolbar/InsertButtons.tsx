import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { BUTTON_HEIGHT, RADII } from '../../../constants/layout';
import { getRemainingLength } from '../../../domain/editor/editorState';
import { runInBackground } from '../../../state/runInBackground';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDraftTask, useEditorSession, useIsRevision } from '../EditorContext';
import { PromptSheet } from '../prompt/PromptSheet';
import { useIsNarrowScreen } from '../useIsNarrowScreen';

/** The camera import, and the prompt generator unless a task or an earlier version sets the question. */
export function InsertButtons(): ReactElement {
  const navigation = useAppNavigation();
  const task = useDraftTask();
  const isRevision = useIsRevision();
  const { store, saveChanges } = useEditorSession();

  // The system may kill the app while the camera or the gallery is open.
  async function openCamera(): Promise<void> {
    await saveChanges();
    navigation.navigate('Camera', { remainingLength: getRemainingLength(store.getState().draft) });
  }

  return (
    <>
      <IconButton
        icon="camera"
        label="Camera import"
        color="textSecondary"
        fill="surfaceMuted"
        onPress={() => runInBackground(openCamera())}
        style={styles.square}
      />
      {!task && !isRevision && <PromptButton />}
    </>
  );
}

function PromptButton(): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {isNarrowScreen ? (
        <IconButton
          icon="shuffle"
          label="Prompt generator"
          color="textSecondary"
          fill="surfaceMuted"
          onPress={openSheet}
          style={styles.square}
        />
      ) : (
        <Button
          label="Prompt"
          accessibilityLabel="Prompt generator"
          variant="neutral"
          onPress={openSheet}
        />
      )}
      {isSheetOpen && <PromptSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  square: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADII.button },
});
