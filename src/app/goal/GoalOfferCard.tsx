import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components/ui/ButtonRow';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { GAP } from '../../constants/layout';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { usePreferencesStore } from '../../state/preferences';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Shows nothing once the learner has set a goal or declined to. */
export function GoalOfferCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const updatePreferences = useUpdatePreferences();
  const isOffered = usePreferencesStore(
    ({ goal, hasDismissedGoalOffer }) => !goal && !hasDismissedGoalOffer,
  );
  if (!isOffered) return null;

  function dismissOffer(): void {
    updatePreferences({ hasDismissedGoalOffer: true });
  }

  return (
    <RowCard>
      <ListRow
        title="Preparing for an exam?"
        subtitle="See how close each essay gets."
        leading={<IconSquare icon="flag" tone="info" />}
      />
      <View style={styles.actions}>
        <ButtonRow
          secondary={{
            label: 'No thanks',
            variant: 'neutral',
            isCompact: true,
            onPress: dismissOffer,
          }}
          primary={{
            label: 'Set a goal',
            variant: 'secondary',
            isCompact: true,
            onPress: () => navigation.navigate('Goal'),
          }}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: GAP },
});
