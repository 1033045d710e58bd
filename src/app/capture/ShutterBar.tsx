import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { DARK_COLORS } from '../../constants/colors';
import { GUTTER, RADII } from '../../constants/layout';

interface ShutterBarProps {
  canTakePhoto: boolean;
  pageCount: number;
  onTakePhoto: () => void;
  onOpenGallery: () => void;
  onDone: () => void;
}

export function ShutterBar({
  canTakePhoto,
  pageCount,
  onTakePhoto,
  onOpenGallery,
  onDone,
}: ShutterBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + GUTTER }]}>
      <View style={styles.side}>
        <IconButton
          icon="image"
          label="Choose from gallery"
          fill="surfaceRaised"
          onPress={onOpenGallery}
        />
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!canTakePhoto}
        onPress={() => onTakePhoto()}
        style={[styles.shutterRing, !canTakePhoto && styles.disabled]}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={[styles.side, styles.end]}>
        {pageCount > 0 && <Button label={`Done (${pageCount})`} isCompact onPress={onDone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: GUTTER,
    backgroundColor: DARK_COLORS.black,
  },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  shutterRing: {
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.round,
    borderColor: DARK_COLORS.gradientOutline,
  },
  shutter: {
    width: 56,
    height: 56,
    borderRadius: RADII.round,
    backgroundColor: DARK_COLORS.onGradient,
  },
  disabled: { opacity: 0.4 },
});
