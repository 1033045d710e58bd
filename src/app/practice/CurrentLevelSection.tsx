import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowCard } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { LEVEL_LABELS } from '../../domain/practice/levels';
import type { Task } from '../../domain/practice/task';
import type { TaskProgress } from '../../domain/practice/taskProgress';
import { TaskRow } from './TaskRow';

interface CurrentLevelSectionProps {
  currentTask: Task;
  progressList: TaskProgress[];
}

export function CurrentLevelSection({
  currentTask,
  progressList,
}: CurrentLevelSectionProps): ReactElement {
  const colors = useColors();
  const currentStyle = [styles.current, { outlineColor: colors.accent }];
  return (
    <>
      <SectionHeading
        title={LEVEL_LABELS[currentTask.level]}
        trailing={
          <Text variant="caption" color="textSecondary">
            Pass mark {currentTask.unlockScore}
          </Text>
        }
      />
      {progressList.map((progress) => (
        <RowCard key={progress.task.id} style={progress.task === currentTask && currentStyle}>
          <TaskRow {...progress} />
        </RowCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  current: { outlineWidth: 2, outlineStyle: 'solid' },
});
