import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Tone } from '../../constants/colors';

/** Scaled with the text, so that two tiles wrap before their words break. */
const BASE_WIDTH = 120;

interface ActivityTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function ActivityTile({
  title,
  subtitle,
  icon,
  tone,
  onPress,
}: ActivityTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} style={{ flexGrow: 1, flexBasis: BASE_WIDTH * fontScale }}>
      <Card style={styles.card}>
        <IconSquare icon={icon} tone={tone} />
        <View>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'flex-start' },
});
