import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { GAP } from '../../constants/layout';

export function TaskTips({ tips }: { tips: string[] }): ReactElement {
  return (
    <>
      <SectionHeading title="Tips" />
      <Card>
        {tips.map((tip) => (
          <View key={tip} style={styles.tip}>
            <Icon name="check-circle" color="primary" />
            <Text style={styles.text}>{tip}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: GAP },
  text: { flex: 1 },
});
