import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { EXAM_FORMATS } from '../../../domain/examModes';
import { useDraftTask, useEditorState } from '../EditorContext';
import { OptionGroup } from '../OptionGroup';

const MINUTE_OPTIONS = [10, 20, 30, 40];
const DEFAULT_MINUTES = 30;

interface TimerSheetProps {
  onStart: (minutes: number) => void;
  onClose: () => void;
}

export function TimerSheet({ onStart, onClose }: TimerSheetProps): ReactElement {
  const task = useDraftTask();
  const format = EXAM_FORMATS[useEditorState(({ draft }) => draft.mode)];
  const allowedMinutes = task?.minutes ?? format.minutes;
  const initialMinutes = allowedMinutes ?? DEFAULT_MINUTES;
  const [minutes, setMinutes] = useState(initialMinutes);

  return (
    <Sheet title="Timed writing" onClose={onClose}>
      <Text color="textSecondary">
        Write as you would in an exam, with no hints. The clock keeps running if you leave the app.
        When time is up, you keep all your text.
      </Text>
      <OptionGroup
        label={allowedMinutes ? `This task allows ${allowedMinutes} minutes` : 'Choose your time'}
        options={sortBy(union(MINUTE_OPTIONS, [initialMinutes]))}
        selectedOption={minutes}
        formatOption={(option) => `${option} min`}
        onSelect={setMinutes}
      />
      <Button label="Start timer" icon="clock" onPress={() => onStart(minutes)} />
    </Sheet>
  );
}
