import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../../components/ui/ThemeProvider';
import { TEXT_STYLES } from '../../../constants/typography';
import { HighlightedTextInput, type HighlightedTextInputProps } from '../HighlightedTextInput';
import { useInputProps } from './useInputProps';

/** Editable essay text with marks. It fills the free height of its parent. */
export function EssayInput(props: Omit<HighlightedTextInputProps, 'style'>): ReactElement {
  const colors = useColors();
  const inputProps = useInputProps();
  const style = useMemo(() => [styles.input, { color: colors.text }], [colors]);
  return <HighlightedTextInput {...inputProps} {...props} style={style} />;
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.essay, flexGrow: 1, padding: 0 },
});
