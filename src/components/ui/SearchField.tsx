import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/colors';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  fill?: ColorName;
}

export function SearchField({ label, query, onChangeQuery, fill }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      placeholder={label}
      icon="search"
      fill={fill}
      value={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton
            icon="x"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
