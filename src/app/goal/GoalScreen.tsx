import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Entrance } from '../../components/ui/Entrance';
import { Footer } from '../../components/ui/Footer';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { suggestGoal } from '../../domain/goal/editGoal';
import type { Goal } from '../../domain/preferences';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { usePreferencesStore } from '../../state/preferences';
import { selectDefaultMode, useProfileStore } from '../../state/profile';
import type { ScreenProps } from '../navigation/routes';
import { DateCard } from './DateCard';
import { ExamCard } from './ExamCard';
import { TargetCard } from './TargetCard';

export function GoalScreen({ navigation }: ScreenProps<'Goal'>): ReactElement {
  const updatePreferences = useUpdatePreferences();
  const savedGoal = usePreferencesStore((preferences) => preferences.goal);
  const defaultMode = useProfileStore(selectDefaultMode);
  const [goal, setGoal] = useState(() => savedGoal ?? suggestGoal(defaultMode));

  function saveGoal(newGoal: Goal | undefined): void {
    updatePreferences({ goal: newGoal, hasDismissedGoalOffer: true });
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title="Your goal" onBack={navigation.goBack} />}
      footer={
        <Footer>
          <Button label="Save goal" onPress={() => saveGoal(goal)} />
        </Footer>
      }
    >
      <Entrance>
        <ExamCard goal={goal} onChange={setGoal} />
      </Entrance>
      <Entrance index={1}>
        <TargetCard goal={goal} onChange={setGoal} />
      </Entrance>
      <Entrance index={2}>
        <DateCard goal={goal} onChange={setGoal} />
        {savedGoal && (
          <Button label="Remove goal" variant="dangerOutline" onPress={() => saveGoal(undefined)} />
        )}
      </Entrance>
    </Screen>
  );
}
