import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, RowList } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import {
  EXAM_FORMATS,
  EXAM_MODES,
  formatWordRange,
  type ExamFormat,
  type ExamMode,
} from '../../domain/examModes';

interface ModePickerSheetProps {
  title?: string;
  selectedMode: ExamMode;
  /** The sheet calls `onClose` after this. */
  onSelect: (mode: ExamMode) => void;
  onClose: () => void;
}

const MODE_GROUPS = Object.entries(groupBy(EXAM_MODES, (mode) => EXAM_FORMATS[mode].group));

export function ModePickerSheet({
  title = 'What are you writing?',
  selectedMode,
  onSelect,
  onClose,
}: ModePickerSheetProps): ReactElement {
  function selectMode(mode: ExamMode): void {
    onSelect(mode);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {MODE_GROUPS.map(([group, modes]) => (
        <View key={group}>
          <Text variant="chip" color="primary" role="heading">
            {group}
          </Text>
          <RowList>
            {modes.map((mode) => (
              <ListRow
                key={mode}
                title={formatTitle(EXAM_FORMATS[mode])}
                subtitle={formatDetails(EXAM_FORMATS[mode])}
                isSelected={mode === selectedMode}
                onPress={() => selectMode(mode)}
              />
            ))}
          </RowList>
        </View>
      ))}
    </Sheet>
  );
}

function formatTitle({ label, statusNote }: ExamFormat): string {
  return statusNote ? `${label} (${statusNote.toLowerCase()})` : label;
}

function formatDetails({ description, minutes, wordRange }: ExamFormat): string {
  const limits = [minutes && `${minutes} min`, wordRange && formatWordRange(wordRange)];
  return [description, limits.filter(Boolean).join(' · ')].filter(Boolean).join('\n');
}
