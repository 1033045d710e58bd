import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ChipButton } from '../../../components/ui/Chip';
import { listMarks, selectMark, summariseMarks } from '../../../domain/editor/marks';
import { formatCount } from '../../../domain/formatCount';
import { useEditorSession, useEditorState } from '../EditorContext';

/** Opens the corrections, or the hints when no correction is left. */
export function MarksButton({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { updateState } = useEditorSession();
  const { kind, markCount } = useEditorState(useShallow(summariseMarks));
  if (!kind) return null;

  const label = formatCount(markCount, kind);
  return (
    <ChipButton
      icon="edit-3"
      label={isCompact ? String(markCount) : label}
      accessibilityLabel={`Show ${label}`}
      tone="warning"
      onPress={() => updateState((state) => selectMark(state, listMarks(state)[0]))}
    />
  );
}
