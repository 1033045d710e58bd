import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

import { useColors } from '../../../components/ui/ThemeProvider';
import { editBody } from '../../../domain/editor/editorState';
import { listHighlightedMarks, selectMarkAtCaret } from '../../../domain/editor/marks';
import { buildSpans } from '../../../domain/text/buildSpans';
import { useEditorSession, useEditorState } from '../EditorContext';
import { getSpanStyle } from '../marks/markAppearance';
import { EssayInput } from './EssayInput';

/** A caret movement this soon after a text change is a result of that change, not a tap. */
const CARET_SETTLE_MS = 200;

export function BodyInput(): ReactElement {
  const colors = useColors();
  const { updateState } = useEditorSession();
  const editorState = useEditorState((state) => state);
  const { draft, selection, refusedBodyEditCount } = editorState;
  const changedAtRef = useRef(0);
  const caretIndexRef = useRef<number>(undefined);

  useLayoutEffect(() => {
    changedAtRef.current = performance.now();
  }, [draft.body]);

  function handleChangeText(body: string): void {
    // A keystroke's selection event can arrive in the same batch, before the effect above has run.
    changedAtRef.current = performance.now();
    updateState((state) => editBody(state, body));
  }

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
    style: mark && getSpanStyle(mark, colors, mark.id === selection?.markId),
  }));

  return (
    <EssayInput
      // A native input keeps refused text while its children are unchanged, so it is remounted.
      key={refusedBodyEditCount}
      aria-label="Essay"
      placeholder="Start writing, or paste your essay here."
      spans={spans}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
    />
  );
}
