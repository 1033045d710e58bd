import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { Entrance } from '../../components/ui/Entrance';
import { GradientHeader } from '../../components/ui/Header';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { GAP } from '../../constants/layout';
import {
  countPassedTasks,
  findCurrentTask,
  type TaskProgress,
} from '../../domain/practice/taskProgress';
import { LEVELS } from '../../domain/profile';
import { useDueSummary } from '../../hooks/useDueSummary';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ActivityTile } from './ActivityTile';
import { CurrentLevelSection } from './CurrentLevelSection';
import { LevelCard } from './LevelCard';

export function PracticeScreen(): ReactElement {
  const progressList = useTaskProgress();
  const currentTask = findCurrentTask(progressList);
  return (
    <Screen header={<PracticeHeader progressList={progressList} />}>
      <Entrance>
        <ActivityTiles />
      </Entrance>
      {LEVELS.map((level, index) => {
        const levelProgressList = progressList.filter(({ task }) => task.level === level);
        const isNextLevel = currentTask !== undefined && LEVELS[index - 1] === currentTask.level;
        return (
          <Entrance key={level} index={index + 1}>
            {isNextLevel && <SectionHeading title="Still to come" />}
            {level === currentTask?.level ? (
              <CurrentLevelSection currentTask={currentTask} progressList={levelProgressList} />
            ) : (
              <LevelCard level={level} progressList={levelProgressList} />
            )}
          </Entrance>
        );
      })}
    </Screen>
  );
}

function PracticeHeader({ progressList }: { progressList: TaskProgress[] }): ReactElement {
  const passedCount = countPassedTasks(progressList);
  return (
    <GradientHeader
      title="Practice"
      trailing={<Chip label={`${passedCount} of ${progressList.length} passed`} tone="gradient" />}
    >
      <ProgressBar
        fraction={passedCount / progressList.length}
        color="onGradient"
        trackColor="gradientShade"
      />
    </GradientHeader>
  );
}

function ActivityTiles(): ReactElement {
  const navigation = useAppNavigation();
  const { dueCount } = useDueSummary();
  return (
    <View style={styles.tiles}>
      <ActivityTile
        title="Paragraph puzzle"
        subtitle="Three levels"
        icon="shuffle"
        tone="violet"
        onPress={() => navigation.navigate('Puzzle')}
      />
      <ActivityTile
        title="My mistakes"
        subtitle={dueCount > 0 ? `${dueCount.toLocaleString('en-GB')} due today` : 'Nothing due'}
        icon="repeat"
        tone="info"
        onPress={() => navigation.navigate('Mistakes')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
