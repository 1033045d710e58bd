import type { ReactElement } from 'react';

import { Chip } from '../../components/ui/Chip';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { EXAM_FORMATS } from '../../domain/examModes';
import type { Task } from '../../domain/practice/task';
import { findCurrentTask } from '../../domain/practice/taskProgress';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTaskEssays } from './useTaskEssays';

export function NextTaskRow(): ReactElement {
  const navigation = useAppNavigation();
  const progressList = useTaskProgress();
  const task = findCurrentTask(progressList);
  if (task) return <CurrentTaskRow task={task} />;
  return (
    <ListRow
      title={`All ${progressList.length} tasks passed`}
      subtitle="Try one again to beat your best score"
      leading={<IconSquare icon="award" />}
      onPress={() => navigation.popTo('Tabs', { screen: 'Practice' })}
    />
  );
}

function CurrentTaskRow({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const { draft } = useTaskEssays(task.id);
  return (
    <ListRow
      title={task.title}
      subtitle={`Task ${task.order} · ${EXAM_FORMATS[task.mode].label} · ${task.minutes} min`}
      leading={<IconSquare icon="target" />}
      trailing={draft && <Chip label="Draft" />}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
}
