import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { EXAM_FORMATS, formatWordRange } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import { describeUnlockCondition, type TaskProgress } from '../../domain/practice/taskProgress';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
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
  const isShortScreen = useIsShortScreen();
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

  const { label } = EXAM_FORMATS[task.mode];
  const detail = attemptCount > 0 ? formatCount(attemptCount, 'attempt') : formatWordRange(task);
  const status = bestScore === undefined ? draft && 'Draft' : `Best ${bestScore}`;
  // A small phone has no room for a chip, so `status` replaces `detail` in the subtitle.
  const hasChip = status !== undefined && !isShortScreen;
  const visibleDetail = hasChip ? detail : (status ?? detail);
  return (
    <ListRow
      title={task.title}
      subtitle={`${label} · ${visibleDetail.replace(' ', NO_BREAK_SPACE)}`}
      accessibilityLabel={compact([
        name,
        isPassed && 'Passed',
        `${label} · ${detail}`,
        status,
      ]).join('. ')}
      leading={
        isPassed ? <IconSquare icon="check" /> : <IconSquare text={String(task.order)} isFilled />
      }
      trailing={hasChip && <Chip label={status} tone={isPassed ? 'primary' : 'neutral'} />}
      onPress={openTask}
    />
  );
}
