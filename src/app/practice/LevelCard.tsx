import { useState, type ReactElement } from 'react';

import { Icon } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { LEVEL_LABELS } from '../../domain/practice/levels';
import {
  countPassedTasks,
  describeUnlockCondition,
  type TaskProgress,
} from '../../domain/practice/taskProgress';
import type { Level } from '../../domain/profile';
import { TaskRow } from './TaskRow';

interface LevelCardProps {
  level: Level;
  progressList: TaskProgress[];
}

/** A completed or locked level, as one row that expands to its tasks. */
export function LevelCard({ level, progressList }: LevelCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const blockingTask = progressList[0]?.blockingTask;
  const status = blockingTask
    ? describeUnlockCondition(blockingTask)
    : `${countPassedTasks(progressList)} of ${progressList.length} tasks passed`;
  return (
    <RowCard>
      <ListRow
        title={LEVEL_LABELS[level]}
        subtitle={status}
        accessibilityLabel={`${LEVEL_LABELS[level]}. ${status}. ${isExpanded ? 'Hide' : 'Show'} tasks`}
        leading={
          <IconSquare
            icon="award"
            tone={blockingTask ? 'neutral' : 'primary'}
            isFilled={!blockingTask}
          />
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        progressList.map((progress) => <TaskRow key={progress.task.id} {...progress} />)}
    </RowCard>
  );
}
