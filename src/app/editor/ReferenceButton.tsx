import { useState, type ReactElement } from 'react';

import { ChipButton } from '../../components/ui/Chip';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import type { SourceMaterialKind } from '../../domain/sourceMaterial';
import { useDraftTask, useEditorState } from './EditorContext';
import { ReferenceSheet } from './ReferenceSheet';

const APPEARANCES: Record<SourceMaterialKind | 'tips', { label: string; icon: IconName }> = {
  chart: { label: 'Chart', icon: 'bar-chart-2' },
  readingAndLecture: { label: 'Sources', icon: 'book-open' },
  passage: { label: 'Passage', icon: 'book-open' },
  discussion: { label: 'Posts', icon: 'message-square' },
  notes: { label: 'Notes', icon: 'file-text' },
  tips: { label: 'Tips', icon: 'info' },
};

/** Opens the question with its source material and tips. */
export function ReferenceButton({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const task = useDraftTask();
  const materialKind = useEditorState(({ draft }) => draft.sourceMaterial?.kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!task && !materialKind) return null;

  const { label, icon } = APPEARANCES[materialKind ?? 'tips'];
  const accessibilityLabel = `Show ${label.toLowerCase()}`;
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {isCompact ? (
        <IconButton icon={icon} label={accessibilityLabel} color="info" onPress={openSheet} />
      ) : (
        <ChipButton
          icon={icon}
          label={label}
          accessibilityLabel={accessibilityLabel}
          tone="info"
          onPress={openSheet}
        />
      )}
      {isSheetOpen && <ReferenceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
