import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Footer } from '../../components/ui/Footer';
import { findCurrentTask, type TaskProgress } from '../../domain/practice/taskProgress';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTaskEssays } from './useTaskEssays';

export function TaskFooter({ task, blockingTask }: TaskProgress): ReactElement {
  const navigation = useAppNavigation();
  const currentTask = findCurrentTask(useTaskProgress());
  const { draft } = useTaskEssays(task.id);

  if (blockingTask && currentTask) {
    return (
      <Footer>
        <Button
          label={`Go to task ${currentTask.order}`}
          variant="secondary"
          onPress={() => navigation.replace('Task', { taskId: currentTask.id })}
        />
      </Footer>
    );
  }

  return (
    <Footer>
      <ButtonRow
        secondary={{
          label: 'Timed',
          accessibilityLabel: `Timed: write for ${task.minutes} minutes`,
          icon: 'clock',
          onPress: () => navigation.navigate('Editor', { taskId: task.id, isTimed: true }),
        }}
        primary={{
          label: draft ? 'Continue draft' : 'Start writing',
          onPress: () =>
            navigation.navigate('Editor', draft ? { essayId: draft.id } : { taskId: task.id }),
        }}
      />
    </Footer>
  );
}
