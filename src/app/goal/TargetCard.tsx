import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { EXAM_FORMATS } from '../../domain/examModes';
import { formatTarget } from '../../domain/goal/describeGoal';
import { listTargets } from '../../domain/goal/editGoal';
import type { GoalCardProps } from './goalCardProps';

export function TargetCard({ goal, onChange }: GoalCardProps): ReactElement {
  const targets = listTargets(goal.mode);
  const lowerTarget =
    targets.findLast((target) => target < goal.targetOverall) ?? goal.targetOverall;
  const higherTarget = targets.find((target) => target > goal.targetOverall) ?? goal.targetOverall;

  function changeTarget(targetOverall: number): void {
    const changedGoal = { ...goal, targetOverall };
    onChange(changedGoal);
    AccessibilityInfo.announceForAccessibility(formatTarget(changedGoal));
  }

  function renderStepButton(icon: IconName, label: string, target: number): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        color="primary"
        fill="primaryTint"
        isDisabled={target === goal.targetOverall}
        onPress={() => changeTarget(target)}
      />
    );
  }

  return (
    <Card>
      <SectionHeading title="Your target" />
      <View style={styles.stepper}>
        {renderStepButton('minus', 'Lower the target', lowerTarget)}
        <Text variant="display" align="center" style={styles.target}>
          {formatTarget(goal)}
        </Text>
        {renderStepButton('plus', 'Raise the target', higherTarget)}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {EXAM_FORMATS[goal.mode].examName
          ? `About ${goal.targetOverall} out of 100 in Greenpen`
          : 'Greenpen scores each essay out of 100'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginBottom: -8 },
  target: { flex: 1 },
});
