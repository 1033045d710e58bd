import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../components/ui/Chip';
import { ListRow, RowList } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import type { ScoredSummary } from '../../domain/essaySummary';
import { EXAM_FORMATS, EXAM_MODES, type ExamMode } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import { filterByMode } from '../../domain/stats/scoreStats';

const MAX_CHIP_LABEL_LENGTH = 12;

interface ModeFilterButtonProps {
  allSummaries: ScoredSummary[];
  /** Undefined means all modes. */
  selectedMode: ExamMode | undefined;
  onSelect: (mode: ExamMode | undefined) => void;
}

export function ModeFilterButton({
  allSummaries,
  selectedMode,
  onSelect,
}: ModeFilterButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countEssays = (mode: ExamMode | undefined): number =>
    filterByMode(allSummaries, mode).length;

  function selectMode(mode: ExamMode | undefined): void {
    setIsSheetOpen(false);
    onSelect(mode);
  }

  return (
    <View style={styles.filter}>
      <ChipButton
        label={shortenLabel(getModeLabel(selectedMode))}
        accessibilityLabel={`Filter: ${getModeLabel(selectedMode)}`}
        tone={selectedMode ? 'primary' : 'neutral'}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Show progress for" onClose={() => setIsSheetOpen(false)}>
          <RowList>
            {[undefined, ...EXAM_MODES.filter((mode) => countEssays(mode) > 0)].map((mode) => (
              <ListRow
                key={getModeLabel(mode)}
                title={getModeLabel(mode)}
                subtitle={formatCount(countEssays(mode), 'essay')}
                isSelected={mode === selectedMode}
                onPress={() => selectMode(mode)}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </View>
  );
}

function getModeLabel(mode: ExamMode | undefined): string {
  return mode ? EXAM_FORMATS[mode].label : 'All modes';
}

/** `Duolingo English Test` becomes `Duolingo`, which fits beside the screen's title. */
function shortenLabel(label: string): string {
  return truncate(label, { length: MAX_CHIP_LABEL_LENGTH, separator: ' ', omission: '' });
}

const styles = StyleSheet.create({
  filter: { maxWidth: '45%' },
});
