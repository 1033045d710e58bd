import { useState, type ReactElement } from 'react';

import { languageCodeSchema, LANGUAGES } from '../../domain/languages';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { usePreferencesStore } from '../../state/preferences';
import { OptionSheet } from './OptionSheet';
import { SettingRow } from './SettingRow';

const LANGUAGE_OPTIONS = [
  { value: undefined, title: 'English' },
  ...languageCodeSchema.options.map((code) => ({
    value: code,
    title: `${LANGUAGES[code].name} · ${LANGUAGES[code].nativeName}`,
  })),
];

export function LanguageSetting(): ReactElement {
  const language = usePreferencesStore((preferences) => preferences.explanationLanguage);
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="globe"
        title="Explanation language"
        value={language ? LANGUAGES[language].name : 'English'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Explanation language"
          description="New feedback and tutor replies are explained in this language. Corrections stay in English."
          options={LANGUAGE_OPTIONS}
          selectedValue={language}
          onSelect={(explanationLanguage) => updatePreferences({ explanationLanguage })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
