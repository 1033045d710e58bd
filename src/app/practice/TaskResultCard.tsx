import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { findTask, TASKS } from '../../content/tasks';
import type { AnalysedEssay } from '../../domain/essay';
import { LEVEL_LABELS } from '../../domain/practice/levels';
import type { Task } from '../../domain/practice/task';
import { describePointsToPass, findFirstPass } from '../../domain/practice/taskProgress';
import { useTaskAttemptStore } from '../../state/taskAttempts';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { CelebrationBadge } from './CelebrationBadge';
import { NextTaskRow } from './NextTaskRow';

export function TaskResultCard({ essay }: { essay: AnalysedEssay }): ReactElement | null {
  const attempts = useTaskAttemptStore((state) => state.attempts);
  const task = findTask(essay.taskId);
  if (!task) return null;

  // Feedback can be on screen before its own attempt is stored.
  const attempt = { ...essay.feedback, taskId: task.id };
  const firstPass = findFirstPass(task, [attempt, ...attempts]);
  if (firstPass?.id === attempt.id) return <UnlockCard task={task} attemptId={attempt.id} />;

  if (firstPass) {
    return (
      <RowCard>
        <ListRow
          title={`You have passed task ${task.order}`}
          subtitle={`Pass mark ${task.unlockScore} · first passed with ${firstPass.overall}`}
          leading={<IconSquare icon="check" />}
        />
        <NextTaskRow />
      </RowCard>
    );
  }

  return (
    <RowCard>
      <ListRow
        title={describePointsToPass(task, attempt.overall)}
        subtitle={`Task ${task.order} needs ${task.unlockScore}. Revisions count too.`}
        leading={<IconSquare icon="target" tone="warning" />}
      />
    </RowCard>
  );
}

function UnlockCard({ task, attemptId }: { task: Task; attemptId: string }): ReactElement {
  const navigation = useAppNavigation();
  const nextTask = TASKS.find(({ order }) => order === task.order + 1);
  const isLevelComplete = nextTask?.level !== task.level;
  return (
    <Card>
      <CelebrationBadge attemptId={attemptId} icon={isLevelComplete ? 'award' : 'unlock'} />
      <View>
        <Text variant="title" role="heading" align="center">
          {isLevelComplete
            ? `${LEVEL_LABELS[task.level]} level complete!`
            : `Task ${task.order} passed!`}
        </Text>
        <Text color="textSecondary" align="center">
          {nextTask
            ? `You reached the pass mark of ${task.unlockScore}.\nUnlocked: ${nextTask.title}`
            : `You have passed all ${TASKS.length} tasks. Well done!`}
        </Text>
      </View>
      {nextTask && (
        <Button
          label={`Go to task ${nextTask.order}`}
          variant="secondary"
          onPress={() => navigation.navigate('Task', { taskId: nextTask.id })}
        />
      )}
    </Card>
  );
}
