import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Greeting } from './Greeting';

interface IntroCardProps {
  title: string;
  message: string;
  Picture: ComponentType;
}

export function IntroCard({ title, message, Picture }: IntroCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <View aria-hidden style={[styles.pictureArea, isCompact && styles.shortPictureArea]}>
        <View style={[styles.picture, isCompact && styles.smallPicture]}>
          <Picture />
        </View>
      </View>
      <Greeting title={title} message={message} />
    </>
  );
}

const styles = StyleSheet.create({
  pictureArea: { flexGrow: 1, minHeight: 260, alignItems: 'center', justifyContent: 'center' },
  shortPictureArea: { minHeight: 200 },
  picture: { position: 'absolute', width: 320 },
  smallPicture: { transform: [{ scale: 0.78 }] },
});
