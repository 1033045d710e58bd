import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { hasUnsavedChanges } from '../../../state/editorSession';
import { runInBackground } from '../../../state/runInBackground';
import { useEditorSession, useEditorState } from '../EditorContext';
import { useIsNarrowScreen } from '../useIsNarrowScreen';

export function SaveStatus(): ReactElement | null {
  const { saveChanges } = useEditorSession();
  const hasSaveFailed = useEditorState((state) => state.hasSaveFailed);
  const isStored = useEditorState((state) => state.isStored);
  const isSaved = !useEditorState(hasUnsavedChanges);
  const isNarrowScreen = useIsNarrowScreen();

  if (hasSaveFailed) {
    return (
      <ChipButton
        label="Not saved"
        accessibilityLabel="Not saved. Try again"
        icon="refresh-cw"
        tone="danger"
        onPress={() => runInBackground(saveChanges())}
      />
    );
  }
  if (!isStored) return null;
  const label = isSaved ? 'Saved' : 'Saving';
  return (
    <View accessible role="img" aria-label={label} style={styles.status}>
      <Icon name={isSaved ? 'check' : 'more-horizontal'} size={15} color="textSecondary" />
      {!isNarrowScreen && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: 4 },
});
