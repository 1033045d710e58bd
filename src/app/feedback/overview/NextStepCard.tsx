import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../../components/DirectionalText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/ThemeProvider';

export function NextStepCard({ suggestion }: { suggestion: string }): ReactElement {
  const colors = useColors();
  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryTint }]}>
      <View style={styles.heading}>
        <Icon name="arrow-up-circle" size={18} color="primary" />
        <Text variant="label" color="primary" role="heading">
          Do this next
        </Text>
      </View>
      <DirectionalText text={suggestion} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
