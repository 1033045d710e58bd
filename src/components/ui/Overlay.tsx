import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from './Text';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button and for VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The full-screen layer of a Sheet or Dialog. It closes the keyboard, which would cover its buttons,
 * and keeps screen readers inside it. iOS shows one sibling Modal at a time.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View collapsable={false} onAccessibilityEscape={onClose} style={styles.fill}>
        {/* A header's button can own the overlay, which must not inherit the header's lower limit. */}
        <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
