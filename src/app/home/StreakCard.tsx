import { format } from 'date-fns/format';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { RADII } from '../../constants/layout';
import type { ScoredSummary } from '../../domain/essaySummary';
import { formatCount } from '../../domain/formatCount';
import { calculateStreak, type StreakDay } from '../../domain/stats/streak';

const MIN_STREAK_DAY_COUNT = 2;

interface StreakCardProps {
  scoredSummaries: ScoredSummary[];
  now: number;
}

export function StreakCard({ scoredSummaries, now }: StreakCardProps): ReactElement {
  const { days, essayCount, consecutiveDayCount } = useMemo(() => {
    const analysisTimestamps = scoredSummaries.map(({ result }) => result.analysedAt);
    return calculateStreak(analysisTimestamps, now);
  }, [scoredSummaries, now]);

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="label" role="heading" style={styles.title}>
          {`${essayCount > 0 ? formatCount(essayCount, 'essay') : 'No essays'} in the last 7 days`}
        </Text>
        {consecutiveDayCount >= MIN_STREAK_DAY_COUNT && (
          <Chip label={`${consecutiveDayCount}-day streak`} tone="warning" />
        )}
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <DayMarker key={day.date} {...day} isToday={day === days.at(-1)} />
        ))}
      </View>
    </Card>
  );
}

function DayMarker({ date, essayCount, isToday }: StreakDay & { isToday: boolean }): ReactElement {
  const colors = useColors();
  const fill = essayCount > 0 ? colors.primary : colors.surfaceMuted;
  return (
    <View
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : format(date, 'EEEE')}: ${formatCount(essayCount, 'essay')}`}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: fill, borderColor: isToday ? colors.primary : fill },
        ]}
      >
        {essayCount === 1 && <Icon name="check" size={16} color="onPrimary" />}
        {essayCount > 1 && (
          <Text variant="chip" color="onPrimary" allowFontScaling={false}>
            {essayCount}
          </Text>
        )}
      </View>
      <Text variant={isToday ? 'chip' : 'caption'} color={isToday ? 'text' : 'textSecondary'}>
        {format(date, 'EEEEE')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, flexBasis: '45%' },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: 4 },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.round,
  },
});
