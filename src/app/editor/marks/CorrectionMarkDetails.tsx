import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../../components/DirectionalText';
import { Button } from '../../../components/ui/Button';
import { acceptMark, dismissMark } from '../../../domain/editor/markActions';
import type { CorrectionMark } from '../../../domain/editor/marks';
import { playLightHaptic } from '../../../services/haptics';
import { CorrectionChange } from '../../shared/CorrectionChange';
import { useEditorSession } from '../EditorContext';
import { PanelScrollView } from './PanelScrollView';

export function CorrectionMarkDetails({
  correction,
}: {
  correction: CorrectionMark;
}): ReactElement {
  const { updateState } = useEditorSession();

  function applyFix(): void {
    playLightHaptic();
    updateState((state) => acceptMark(state, correction));
  }

  return (
    <>
      <PanelScrollView key={correction.id}>
        <CorrectionChange correction={correction} />
        <DirectionalText text={correction.explanation} />
      </PanelScrollView>
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          variant="neutral"
          isCompact
          onPress={() => updateState((state) => dismissMark(state, correction))}
          style={styles.action}
        />
        <Button
          label="Accept"
          icon="check"
          variant="secondary"
          isCompact
          onPress={applyFix}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
