import { useState, type ReactElement } from 'react';

import { appearanceSchema, type Appearance } from '../../domain/preferences';
import { setAppearance, useDeviceStore } from '../../state/device';
import { runInBackground } from '../../state/runInBackground';
import { OptionSheet } from './OptionSheet';
import { SettingRow } from './SettingRow';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
};
const APPEARANCE_OPTIONS = appearanceSchema.options.map((value) => ({
  value,
  title: APPEARANCE_LABELS[value],
}));

export function AppearanceSetting(): ReactElement {
  const appearance = useDeviceStore((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="moon"
        title="Appearance"
        value={APPEARANCE_LABELS[appearance]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValue={appearance}
          onSelect={(value) => runInBackground(setAppearance(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
