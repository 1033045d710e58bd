import { useState, type ReactElement } from 'react';

import { Chip, ChipButton } from '../../../components/ui/Chip';
import { updateDraft } from '../../../domain/editor/editorState';
import { EXAM_FORMATS } from '../../../domain/examModes';
import { ModePickerSheet } from '../../shared/ModePickerSheet';
import { useDraftTask, useEditorSession, useEditorState } from '../EditorContext';

export function ModeControl(): ReactElement {
  const { updateState } = useEditorSession();
  const task = useDraftTask();
  const selectedMode = useEditorState(({ draft }) => draft.mode);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label } = EXAM_FORMATS[selectedMode];

  if (task) return <Chip label={label} tone="primary" />;
  return (
    <>
      <ChipButton
        label={label}
        accessibilityLabel={`Mode: ${label}`}
        tone="primary"
        trailingIcon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ModePickerSheet
          selectedMode={selectedMode}
          onSelect={(mode) => updateState((state) => updateDraft(state, { mode }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
