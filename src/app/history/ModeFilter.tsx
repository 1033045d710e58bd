import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { GUTTER } from '../../constants/layout';
import { EXAM_FORMATS, type ExamMode } from '../../domain/examModes';

interface ModeFilterProps {
  modes: ExamMode[];
  selectedMode: ExamMode | undefined;
  onSelect: (mode: ExamMode | undefined) => void;
}

export function ModeFilter({ modes, selectedMode, onSelect }: ModeFilterProps): ReactElement {
  return (
    <View style={styles.filter}>
      <ChipRow>
        <ChipButton label="All" isSelected={!selectedMode} onPress={() => onSelect(undefined)} />
        {modes.map((mode) => (
          <ChipButton
            key={mode}
            label={EXAM_FORMATS[mode].label}
            isSelected={mode === selectedMode}
            onPress={() => onSelect(mode)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
