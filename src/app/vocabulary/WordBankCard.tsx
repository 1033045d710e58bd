import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '../../components/charts/LineChart';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../domain/formatCount';
import {
  countWeeklyGrowth,
  getBankSize,
  sampleGrowth,
  type GrowthPoint,
} from '../../domain/vocabulary/growth';
import { useNow } from '../../hooks/useNow';

const MIN_AXIS_MAXIMUM = 10;

export function WordBankCard({ growth }: { growth: GrowthPoint[] }): ReactElement {
  const now = useNow();
  const bankSize = getBankSize(growth);
  const weeklyGrowth = countWeeklyGrowth(growth, now);
  return (
    <Card>
      <View style={styles.heading}>
        <View
          accessible
          role="group"
          aria-label={`${formatCount(bankSize, 'word')} in your bank`}
          style={styles.count}
        >
          <Text variant="display">{bankSize.toLocaleString('en-GB')}</Text>
          <Text variant="caption" color="textSecondary">
            {bankSize === 1 ? 'word in your bank' : 'words in your bank'}
          </Text>
        </View>
        {weeklyGrowth > 0 && (
          <Chip
            icon="trending-up"
            label={`${weeklyGrowth.toLocaleString('en-GB')} this week`}
            tone="primary"
          />
        )}
      </View>
      <LineChart
        points={sampleGrowth(growth, now).map((point) => ({
          timestamp: point.timestamp,
          value: point.bankSize,
        }))}
        valueRange={[0, Math.max(bankSize, MIN_AXIS_MAXIMUM)]}
        summary={`Your word bank has grown by ${formatCount(bankSize, 'word')} since your first essay`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 8 },
  count: { flexGrow: 1 },
});
