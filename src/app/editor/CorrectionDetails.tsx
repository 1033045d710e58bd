import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../components/DirectionalText';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { FONTS } from '../../constants/typography';
import { acceptMark, dismissMark } from '../../domain/editor/markActions';
import type { CorrectionMark } from '../../domain/editor/marks';
import { playLightHaptic } from '../../services/haptics';
import { useEditorSession } from './EditorContext';
import { PanelDetails } from './PanelDetails';

export function CorrectionDetails({ correction }: { correction: CorrectionMark }): ReactElement {
  const { updateState } = useEditorSession();

  function applyFix(): void {
    playLightHaptic();
    updateState((state) => acceptMark(state, correction));
  }

  return (
    <>
      <PanelDetails key={correction.id}>
        <Text variant="essay">
          <Text variant="essay" color="textSecondary" style={styles.original}>
            {correction.original}
          </Text>
          {' → '}
          <Text variant="essay" color="primary" style={styles.fix}>
            {correction.fix || '(remove)'}
          </Text>
        </Text>
        <DirectionalText text={correction.explanation} />
      </PanelDetails>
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
  original: { textDecorationLine: 'line-through' },
  fix: { fontFamily: FONTS.serifBold },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
