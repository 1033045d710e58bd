import { useState, type ReactElement } from 'react';

import { ChipButton } from '../../../components/ui/Chip';
import type { IconName } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import type { SourceMaterialKind } from '../../../domain/sourceMaterial';
import { useDraftTask, useEditorState } from '../EditorContext';
import { ReferenceSheet } from './ReferenceSheet';

const APPEARANCES: Record<
  SourceMaterialKind | 'table' | 'tips',
  { label: string; icon: IconName }
> = {
  chart: { label: 'Chart', icon: 'bar-chart-2' },
  table: { label: 'Table', icon: 'grid' },
  readingAndLecture: { label: 'Sources', icon: 'book-open' },
  passage: { label: 'Passage', icon: 'book-open' },
  discussion: { label: 'Posts', icon: 'message-square' },
  notes: { label: 'Notes', icon: 'file-text' },
  tips: { label: 'Tips', icon: 'info' },
};

/** Opens the question with its source material and tips. */
export function ReferenceButton({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const task = useDraftTask();
  const material = useEditorState(({ draft }) => draft.sourceMaterial);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!task && !material) return null;

  const isTable = material?.kind === 'chart' && material.chartType === 'table';
  const { label, icon } = APPEARANCES[isTable ? 'table' : (material?.kind ?? 'tips')];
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
