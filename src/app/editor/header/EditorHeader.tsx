import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { undoLastResolution } from '../../../domain/editor/markActions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useEditorSession, useEditorState, useIsRevision } from '../EditorContext';
import { ModeControl } from './ModeControl';
import { SaveStatus } from './SaveStatus';
import { TimerControl } from './TimerControl';

export function EditorHeader(): ReactElement {
  const navigation = useAppNavigation();
  const isRevision = useIsRevision();
  return (
    <Header
      onBack={navigation.goBack}
      leading={<ModeControl />}
      trailing={
        <View style={styles.trailing}>
          <SaveStatus />
          {isRevision ? <UndoButton /> : <TimerControl />}
        </View>
      }
    />
  );
}

function UndoButton(): ReactElement {
  const { updateState } = useEditorSession();
  const canUndo = useEditorState(({ resolutions }) => resolutions.length > 0);
  return (
    <IconButton
      icon="corner-up-left"
      label="Undo last correction"
      isDisabled={!canUndo}
      onPress={() => updateState(undoLastResolution)}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -8 },
});
