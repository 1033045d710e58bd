import capitalize from 'lodash/capitalize';
import union from 'lodash/union';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { Text } from '../../../components/ui/Text';
import { topicAreaSchema, type CallableRequest } from '../../../domain/callables';
import { EXAM_FORMATS, EXAM_MODES } from '../../../domain/examModes';
import { OptionGroup } from '../OptionGroup';

interface PromptOptionsProps {
  request: CallableRequest<'generatePrompt'>;
  onChange: (request: CallableRequest<'generatePrompt'>) => void;
}

export function PromptOptions({ request, onChange }: PromptOptionsProps): ReactElement {
  // The initial mode comes first, so that it is visible without scrolling.
  const [modes] = useState(() => union([request.mode], EXAM_MODES));
  return (
    <>
      <View role="radiogroup" aria-label="Mode">
        <Text variant="label">Mode</Text>
        <ChipRow>
          {modes.map((mode) => (
            <ChipButton
              key={mode}
              label={EXAM_FORMATS[mode].label}
              isSelected={mode === request.mode}
              onPress={() => onChange({ ...request, mode })}
            />
          ))}
        </ChipRow>
      </View>
      <OptionGroup
        label="Topic"
        options={topicAreaSchema.options}
        selectedOption={request.topicArea}
        formatOption={capitalize}
        onSelect={(topicArea) => onChange({ ...request, topicArea })}
      />
    </>
  );
}
