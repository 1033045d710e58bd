import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { EXAM_FORMATS, formatWordRange } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import {
  describePointsToPass,
  describeUnlockCondition,
  type TaskProgress,
} from '../../domain/practice/taskProgress';

export function TaskOverview({
  task,
  bestScore,
  attemptCount,
  isPassed,
  blockingTask,
}: TaskProgress): ReactElement {
  const { label, statusNote } = EXAM_FORMATS[task.mode];
  return (
    <>
      <Text variant="title" role="heading">
        {task.title}
      </Text>
      <View style={styles.chips}>
        <Chip label={label} tone="primary" />
        {statusNote !== undefined && <Chip label={statusNote} tone="warning" />}
        <Chip label={formatWordRange(task)} />
        <Chip label={`${task.minutes} min`} icon="clock" />
      </View>
      {blockingTask && (
        <Notice message={describeUnlockCondition(blockingTask)} tone="info" icon="lock" />
      )}
      {bestScore !== undefined && (
        <RowCard>
          <ListRow
            title={isPassed ? 'Passed' : describePointsToPass(task, bestScore)}
            subtitle={`Best score ${bestScore} · ${formatCount(attemptCount, 'attempt')}`}
            leading={
              isPassed ? <IconSquare icon="check" /> : <IconSquare icon="target" tone="warning" />
            }
          />
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
