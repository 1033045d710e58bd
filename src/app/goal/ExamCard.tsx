import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { ChipButton } from '../../components/ui/Chip';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { EXAM_FORMATS } from '../../domain/examModes';
import { changeGoalMode, GOAL_MODES } from '../../domain/goal/editGoal';
import type { GoalCardProps } from './goalCardProps';

export function ExamCard({ goal, onChange }: GoalCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SectionHeading title="Which exam?" />
      <View role="radiogroup" aria-label="Exam" style={styles.options}>
        {GOAL_MODES.map((mode) => (
          <ChipButton
            key={mode}
            label={EXAM_FORMATS[mode].examName ?? 'No exam'}
            isSelected={EXAM_FORMATS[mode].examName === EXAM_FORMATS[goal.mode].examName}
            onPress={() => onChange(changeGoalMode(goal, mode))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
