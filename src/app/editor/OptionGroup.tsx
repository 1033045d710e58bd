import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';

interface OptionGroupProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string | number>({
  label,
  options,
  selectedOption,
  formatOption,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <ChipButton
            key={option}
            label={formatOption(option)}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
