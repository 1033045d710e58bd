import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useColors } from '../../../components/ui/ThemeProvider';
import { TEXT_STYLES } from '../../../constants/typography';
import { editField } from '../../../domain/editor/editorState';
import { useEditorSession, useEditorState } from '../EditorContext';
import { useInputProps } from './useInputProps';

export function TitleInput(): ReactElement {
  const colors = useColors();
  const inputProps = useInputProps();
  const { updateState } = useEditorSession();
  const title = useEditorState(({ draft }) => draft.title);

  function changeTitle(text: string): void {
    updateState((state) => editField(state, 'title', text.replace(/[\r\n]+/g, ' ')));
  }

  return (
    <TextInput
      {...inputProps}
      aria-label="Title"
      placeholder="Title"
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={title}
      onChangeText={changeTitle}
      style={[styles.input, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.title, paddingHorizontal: 0, paddingVertical: 8 },
});
