import type { ReactElement } from 'react';

import { ListRow, RowList } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';

interface OptionSheetProps<Value> {
  title: string;
  description?: string;
  options: { value: Value; title: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  description,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
      <RowList>
        {options.map((option) => (
          <ListRow
            key={option.title}
            title={option.title}
            isSelected={option.value === selectedValue}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
