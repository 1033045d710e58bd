import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '../../components/ui/Header';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { GAP } from '../../constants/layout';
import { formatCredits } from '../../domain/credits';
import { formatCount } from '../../domain/formatCount';
import { formatTarget } from '../../domain/goal/describeGoal';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { usePreferencesStore } from '../../state/preferences';
import { useSessionStore } from '../../state/session';
import { DeleteAccountButton } from '../account/DeleteAccountButton';
import type { ScreenProps } from '../navigation/routes';
import { AppearanceSetting } from './AppearanceSetting';
import { DefaultModeSetting } from './DefaultModeSetting';
import { LanguageSetting } from './LanguageSetting';
import { SettingGroup, SettingRow, SwitchRow } from './SettingRow';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const email = useSessionStore((session) => session.email);
  const balanceTenths = useBalanceTenths();
  const { goal, areHintsEnabled, personalWords } = usePreferencesStore();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen header={<GradientHeader title="Settings" onBack={navigation.goBack} />}>
      <RowCard>
        <ListRow
          title="Your account"
          subtitle={email}
          leading={<IconSquare icon="user" isFilled />}
        />
        <SettingRow
          icon="zap"
          title="Get credits"
          value={balanceTenths === undefined ? undefined : formatCredits(balanceTenths)}
          onPress={() => navigation.navigate('Store')}
        />
      </RowCard>

      <SettingGroup title="Learning">
        <DefaultModeSetting />
        <SettingRow
          icon="flag"
          title="Goal"
          value={goal ? formatTarget(goal) : 'Not set'}
          onPress={() => navigation.navigate('Goal')}
        />
        <LanguageSetting />
      </SettingGroup>

      <SettingGroup title="Writing">
        <SwitchRow
          icon="eye"
          title="Hints while you write"
          isOn={areHintsEnabled}
          onChange={(isOn) => updatePreferences({ areHintsEnabled: isOn })}
        />
        <SettingRow
          icon="book"
          title="My words"
          value={formatCount(personalWords.length, 'word')}
          onPress={() => navigation.navigate('PersonalDictionary')}
        />
      </SettingGroup>

      <SettingGroup title="App">
        <AppearanceSetting />
        <SettingRow icon="archive" title="Backup" onPress={() => navigation.navigate('Backup')} />
        <SettingRow icon="shield" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <SettingRow icon="info" title="About" onPress={() => navigation.navigate('About')} />
      </SettingGroup>

      <View style={styles.accountActions}>
        <SignOutButton />
        <DeleteAccountButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountActions: { gap: GAP, marginTop: GAP },
});
