import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

interface GreetingProps {
  title: string;
  message: string;
}

export function Greeting({ title, message }: GreetingProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsLargeText() || isShortScreen;
  return (
    <View style={[styles.greeting, !isCompact && styles.regularPadding]}>
      <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onGradient">
        {title}
      </Text>
      <Text color="onGradient">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 8, paddingTop: 8 },
  regularPadding: { paddingTop: 40, paddingBottom: 12 },
});
