import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInputSelectionChangeEvent } from 'react-native';

import { getMarkStyle } from '../../components/markStyle';
import { useColors } from '../../components/ui/ThemeProvider';
import { TEXT_STYLES } from '../../constants/typography';
import { editBody } from '../../domain/editor/editorState';
import { listHighlightedMarks, selectMarkAtCaret } from '../../domain/editor/marks';
import { buildSpans } from '../../domain/text/buildSpans';
import { useEditorSession, useEditorState } from './EditorContext';
import { HighlightedTextInput } from './HighlightedTextInput';
import { getMarkAppearance } from './markAppearance';
import { useInputProps } from './useInputProps';

/** A caret movement this soon after a text change is a result of that change, not a tap. */
const CARET_SETTLE_MS = 200;

export function BodyInput(): ReactElement {
  const colors = useColors();
  const inputProps = useInputProps();
  const { updateState } = useEditorSession();
  const editorState = useEditorState((state) => state);
  const { draft, selection, refusedBodyEditCount } = editorState;
  const changedAtRef = useRef(0);
  const caretIndexRef = useRef<number>(undefined);

  useLayoutEffect(() => {
    changedAtRef.current = performance.now();
  }, [draft.body]);

  // The native inputs report no press on a span, so a tap is read from the caret.
  function handleSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent): void {
    const { start, end } = nativeEvent.selection;
    const isTap =
      start === end &&
      start !== caretIndexRef.current &&
      performance.now() - changedAtRef.current > CARET_SETTLE_MS;
    caretIndexRef.current = start;
    if (isTap) updateState((state) => selectMarkAtCaret(state, start));
  }

  const spans = buildSpans(draft.body, listHighlightedMarks(editorState)).map(({ text, mark }) => ({
    text,
    style:
      mark && getMarkStyle(colors, getMarkAppearance(mark).tone, mark.id === selection?.markId),
  }));

  return (
    <HighlightedTextInput
      // A native input keeps refused text while its children are unchanged, so it is remounted.
      key={refusedBodyEditCount}
      {...inputProps}
      aria-label="Essay"
      placeholder="Start writing, or paste your essay here."
      spans={spans}
      onChangeText={(body) => updateState((state) => editBody(state, body))}
      onSelectionChange={handleSelectionChange}
      style={[styles.input, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.essay, flexGrow: 1, padding: 0 },
});
