import type { ReactElement } from 'react';

import { Header } from '../../components/ui/Header';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { usePreferencesStore } from '../../state/preferences';
import type { ScreenProps } from '../navigation/routes';
import { ConsentPoints } from '../shared/ConsentPoints';
import { SettingGroup, SwitchRow } from './SettingRow';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const hasAiConsent = usePreferencesStore((preferences) => preferences.hasAiConsent);
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen header={<Header title="Privacy" onBack={navigation.goBack} />}>
      <RowCard>
        <SwitchRow
          icon="shield"
          title="Allow the AI service"
          subtitle={
            hasAiConsent
              ? 'We send text only when you ask for help.'
              : 'We will ask before we send anything.'
          }
          isOn={hasAiConsent}
          onChange={(isOn) => updatePreferences({ hasAiConsent: isOn })}
        />
      </RowCard>
      <SettingGroup title="The AI service">
        <ConsentPoints />
      </SettingGroup>
      <SettingGroup title="On our server">
        <ListRow
          title="Your account"
          subtitle="Your email address, level, default mode, credits and purchases, until you delete your account."
        />
        <ListRow
          title="Your reports"
          subtitle="The reason and the reply that you reported, for 90 days."
        />
        <ListRow
          title="No tracking"
          subtitle="Greenpen has no adverts and does not follow what you do in the app."
        />
      </SettingGroup>
    </Screen>
  );
}
