import type { ReactElement } from 'react';

import { SourceMaterialView } from '../../components/sourceMaterial/SourceMaterialView';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Entrance } from '../../components/ui/Entrance';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import type { ScreenProps } from '../navigation/routes';
import { TaskEssayList } from './TaskEssayList';
import { TaskFooter } from './TaskFooter';
import { TaskOverview } from './TaskOverview';
import { TaskTips } from './TaskTips';

export function TaskScreen({ navigation, route }: ScreenProps<'Task'>): ReactElement {
  const { taskId } = route.params;
  const progress = useTaskProgress().find(({ task }) => task.id === taskId);
  if (!progress) throw new Error(`taskId must name a bundled task, got ${taskId}`);

  const { task } = progress;
  return (
    <Screen
      header={
        <Header
          title={`Task ${task.order}`}
          onBack={navigation.goBack}
          trailing={<Chip label={`Pass mark ${task.unlockScore}`} />}
        />
      }
      footer={<TaskFooter {...progress} />}
    >
      <Entrance>
        <TaskOverview {...progress} />
      </Entrance>
      <Entrance index={1}>
        <Card>
          <Text variant="essay">{task.prompt}</Text>
        </Card>
        {task.sourceMaterial && (
          <Card>
            <SourceMaterialView material={task.sourceMaterial} />
          </Card>
        )}
      </Entrance>
      <Entrance index={2}>
        <TaskTips tips={task.tips} />
        <TaskEssayList task={task} />
      </Entrance>
      {task.sourceMaterial && (
        <Text variant="caption" color="textSecondary" align="center">
          The people, places and figures in this task are invented for practice.
        </Text>
      )}
    </Screen>
  );
}
