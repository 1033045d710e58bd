import { useState, type ReactElement } from 'react';

import { Icon } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { LEVEL_LABELS, UNLOCK_SCORES } from '../../domain/practice/levels';
import type { Task } from '../../domain/practice/task';
import { describeUnlockCondition, type TaskProgress } from '../../domain/practice/taskProgress';
import type { Level } from '../../domain/profile';
import { TaskCard } from './TaskCard';

interface LevelSectionProps {
  level: Level;
  progressList: TaskProgress[];
  currentTask: Task | undefined;
}

/** The current level is always expanded. A completed or locked level starts as one row. */
export function LevelSection({
  level,
  progressList,
  currentTask,
}: LevelSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const title = LEVEL_LABELS[level];
  const taskCards = progressList.map((progress) => (
    <TaskCard
      key={progress.task.id}
      progress={progress}
      isCurrent={progress.task === currentTask}
    />
  ));

  if (level === currentTask?.level) {
    const passMark = (
      <Text variant="caption" color="textSecondary">
        Pass mark {UNLOCK_SCORES[level]}
      </Text>
    );
    return (
      <>
        <SectionHeading title={title} trailing={passMark} />
        {taskCards}
      </>
    );
  }

  const blockingTask = progressList[0]?.blockingTask;
  const status = blockingTask
    ? describeUnlockCondition(blockingTask)
    : describePassedTasks(progressList);
  return (
    <>
      <RowCard>
        <ListRow
          title={title}
          subtitle={status}
          accessibilityLabel={`${title}. ${status}. ${isExpanded ? 'Hide' : 'Show'} tasks`}
          leading={
            blockingTask ? (
              <IconSquare icon="award" tone="neutral" />
            ) : (
              <IconSquare icon="award" isFilled />
            )
          }
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowCard>
      {isExpanded && taskCards}
    </>
  );
}

function describePassedTasks(progressList: TaskProgress[]): string {
  const passedCount = progressList.filter((progress) => progress.isPassed).length;
  return `${passedCount} of ${progressList.length} tasks passed`;
}
