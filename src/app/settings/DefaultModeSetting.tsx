import { useState, type ReactElement } from 'react';

import { EXAM_FORMATS } from '../../domain/examModes';
import { useUserId } from '../../hooks/useUserId';
import { selectDefaultMode, setDefaultMode, useProfileStore } from '../../state/profile';
import { runInBackground } from '../../state/runInBackground';
import { ModePickerSheet } from '../shared/ModePickerSheet';
import { SettingRow } from './SettingRow';

export function DefaultModeSetting(): ReactElement {
  const userId = useUserId();
  const defaultMode = useProfileStore(selectDefaultMode);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="edit-3"
        title="Default mode"
        value={EXAM_FORMATS[defaultMode].label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModePickerSheet
          title="Default mode"
          selectedMode={defaultMode}
          onSelect={(mode) => runInBackground(setDefaultMode(userId, mode))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
