import type { ReactElement } from 'react';

import { Chip } from '../../components/ui/Chip';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { useColors } from '../../components/ui/ThemeProvider';
import { EXAM_FORMATS, formatWordRange } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import { describeUnlockCondition, type TaskProgress } from '../../domain/practice/taskProgress';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTaskEssays } from './useTaskEssays';

interface TaskCardProps {
  progress: TaskProgress;
  isCurrent: boolean;
}

export function TaskCard({ progress, isCurrent }: TaskCardProps): ReactElement {
  const { task, isPassed, bestScore } = progress;
  const colors = useColors();
  const navigation = useAppNavigation();
  const { draft } = useTaskEssays(task.id);
  const subtitle = describeProgress(progress);
  const chipLabel = bestScore === undefined ? draft && 'Draft' : `Best ${bestScore}`;
  const labelParts = [
    `Task ${task.order}: ${task.title}`,
    isPassed && 'Passed',
    subtitle,
    chipLabel,
  ];
  return (
    <RowCard
      style={isCurrent && { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent }}
    >
      <ListRow
        title={task.title}
        subtitle={subtitle}
        accessibilityLabel={labelParts.filter(Boolean).join('. ')}
        leading={<StatusSquare {...progress} />}
        trailing={chipLabel && <Chip label={chipLabel} tone={isPassed ? 'primary' : 'neutral'} />}
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
      />
    </RowCard>
  );
}

function StatusSquare({ task, isPassed, blockingTask }: TaskProgress): ReactElement {
  if (blockingTask) return <IconSquare icon="lock" tone="neutral" />;
  if (isPassed) return <IconSquare icon="check" />;
  return <IconSquare text={String(task.order)} isFilled />;
}

function describeProgress({ task, attemptCount, blockingTask }: TaskProgress): string {
  if (blockingTask) return describeUnlockCondition(blockingTask);
  const detail = attemptCount > 0 ? formatCount(attemptCount, 'attempt') : formatWordRange(task);
  return `${EXAM_FORMATS[task.mode].label} · ${detail}`;
}
