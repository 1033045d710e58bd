import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Greeting } from './Greeting';

interface IntroCardProps {
  title: string;
  message: string;
  Picture: ComponentType;
}

export function IntroCard({ title, message, Picture }: IntroCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <View aria-hidden style={[styles.stage, isShortScreen && styles.shortStage]}>
        <View style={[styles.picture, isShortScreen && styles.smallPicture]}>
          <Picture />
        </View>
      </View>
      <Greeting title={title} message={message} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 260, alignItems: 'center', justifyContent: 'center' },
  shortStage: { minHeight: 200 },
  picture: { position: 'absolute', width: 320 },
  smallPicture: { transform: [{ scale: 0.78 }] },
});
