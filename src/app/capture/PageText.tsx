import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getMarkStyle } from '../../components/markStyle';
import { Notice } from '../../components/ui/Notice';
import { useColors } from '../../components/ui/ThemeProvider';
import { TEXT_STYLES } from '../../constants/typography';
import { loadDictionary } from '../../content/dictionary';
import { shiftRange } from '../../domain/editor/anchoring';
import { compareTexts } from '../../domain/editor/textChange';
import { formatCount } from '../../domain/formatCount';
import { findDoubtfulWords } from '../../domain/ocr/findDoubtfulWords';
import { buildSpans } from '../../domain/text/buildSpans';
import { usePreferencesStore } from '../../state/preferences';
import { updatePage, type ScanPage } from '../../state/scan';
import { HighlightedTextInput } from '../editor/HighlightedTextInput';
import { useInputProps } from '../editor/useInputProps';

const RECHECK_DELAY_MS = 1000;
/** Android's text input styles only a limited number of spans reliably. */
const MAX_MARK_COUNT = 20;

export function PageText({ page: { id, text } }: { page: ScanPage }): ReactElement {
  const colors = useColors();
  const inputProps = useInputProps();
  const personalWords = usePreferencesStore((preferences) => preferences.personalWords);
  const [marks, setMarks] = useState(() =>
    findDoubtfulWords(text, loadDictionary(), personalWords),
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setMarks(findDoubtfulWords(text, loadDictionary(), personalWords)),
      RECHECK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text, personalWords]);

  function changeText(newText: string): void {
    const change = compareTexts(text, newText);
    setMarks(marks.flatMap((mark) => shiftRange(mark, change) ?? []));
    updatePage(id, { text: newText, isEdited: true });
  }

  const spans = buildSpans(text, marks.slice(0, MAX_MARK_COUNT)).map((span) => ({
    text: span.text,
    style: span.mark && getMarkStyle(colors, 'warning'),
  }));

  return (
    <>
      {marks.length > 0 ? (
        <Notice
          tone="warning"
          icon="eye"
          message={`Check ${formatCount(marks.length, 'marked word')} against the photo.`}
        />
      ) : (
        <Notice
          tone="primary"
          icon="check"
          message="No unusual words. Read it through to be sure."
        />
      )}
      <HighlightedTextInput
        {...inputProps}
        aria-label="Scanned text"
        spans={spans}
        onChangeText={changeText}
        style={[styles.input, { color: colors.text }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.essay, flexGrow: 1, padding: 0 },
});
