import type { ReactElement } from 'react';

import { ChipButton } from '../../../components/ui/Chip';
import { listMarks, listMarksOfKind, selectMark } from '../../../domain/editor/marks';
import { formatCount } from '../../../domain/formatCount';
import { useEditorSession, useEditorState } from '../EditorContext';

/** Opens the corrections, or the hints when no correction is left. */
export function MarksButton({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { updateState } = useEditorSession();
  const kind = useEditorState((state) => listMarks(state)[0]?.kind);
  const markCount = useEditorState((state) => (kind ? listMarksOfKind(state, kind).length : 0));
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
