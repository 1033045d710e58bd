import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

interface GreetingProps {
  title: string;
  message: string;
}

export function Greeting({ title, message }: GreetingProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.greeting, !isShortScreen && styles.spacious]}>
      <Text role="heading" variant={isShortScreen ? 'title' : 'display'} color="onGradient">
        {title}
      </Text>
      <Text color="onGradient">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 8, paddingTop: 8 },
  spacious: { paddingTop: 40, paddingBottom: 12 },
});
