import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon } from '../../components/ui/Icon';
import { useColors } from '../../components/ui/ThemeProvider';
import { RADII } from '../../constants/layout';
import type { Photo } from '../../services/photos';

const HEIGHT_FRACTION = 0.25;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.13;

/** The photo fills the width and scrolls, so it stays readable beside the text being corrected. */
export function PagePhoto({ photo }: { photo: Photo | undefined }): ReactElement {
  const colors = useColors();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const height =
    useWindowDimensions().height *
    (isKeyboardVisible ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION);
  return (
    <View
      style={[
        styles.frame,
        { height, backgroundColor: colors.surfaceMuted, borderColor: colors.border },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {photo ? (
          // A disk cache would keep a copy after the photo is deleted.
          <Image
            source={photo.uri}
            cachePolicy="none"
            accessible
            accessibilityLabel="Photo of your page"
            style={[styles.photo, { aspectRatio: photo.width / photo.height }]}
          />
        ) : (
          <Icon name="image" size={36} color="textSecondary" />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: RADII.card },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { width: '100%' },
});
