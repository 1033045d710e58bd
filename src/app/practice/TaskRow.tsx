import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { EXAM_FORMATS, formatWordRange } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import { describeUnlockCondition, type TaskProgress } from '../../domain/practice/taskProgress';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTaskEssays } from './useTaskEssays';

const NO_BREAK_SPACE = '\u00a0';

export function TaskRow({
  task,
  isPassed,
  bestScore,
  attemptCount,
  blockingTask,
}: TaskProgress): ReactElement {
  const navigation = useAppNavigation();
  const { draft } = useTaskEssays(task.id);
  const name = `Task ${task.order}: ${task.title}`;
  const openTask = (): void => navigation.navigate('Task', { taskId: task.id });

  if (blockingTask) {
    const condition = describeUnlockCondition(blockingTask);
    return (
      <ListRow
        title={`${task.order}. ${task.title}`}
        subtitle={condition}
        accessibilityLabel={`${name}. ${condition}`}
        leading={<IconSquare icon="lock" tone="neutral" />}
        // An empty view replaces the chevron.
        trailing={<View />}
        onPress={openTask}
      />
    );
  }

  const detail = attemptCount > 0 ? formatCount(attemptCount, 'attempt') : formatWordRange(task);
  const subtitle = `${EXAM_FORMATS[task.mode].label} · ${detail.replace(' ', NO_BREAK_SPACE)}`;
  const chipLabel = bestScore === undefined ? draft && 'Draft' : `Best ${bestScore}`;
  return (
    <ListRow
      title={task.title}
      subtitle={subtitle}
      accessibilityLabel={[name, isPassed && 'Passed', subtitle, chipLabel]
        .filter(Boolean)
        .join('. ')}
      leading={
        isPassed ? <IconSquare icon="check" /> : <IconSquare text={String(task.order)} isFilled />
      }
      trailing={chipLabel && <Chip label={chipLabel} tone={isPassed ? 'primary' : 'neutral'} />}
      onPress={openTask}
    />
  );
}
