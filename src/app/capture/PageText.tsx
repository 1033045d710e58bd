import { useEffect, useState, type ReactElement } from 'react';

import { getMarkStyle } from '../../components/markStyle';
import { Notice } from '../../components/ui/Notice';
import { useColors } from '../../components/ui/ThemeProvider';
import { loadDictionary } from '../../content/dictionary';
import { shiftRange } from '../../domain/editor/anchoring';
import { MAX_HIGHLIGHTED_MARKS } from '../../domain/editor/marks';
import { compareTexts } from '../../domain/editor/textChange';
import { formatCount } from '../../domain/formatCount';
import { findDoubtfulWords } from '../../domain/ocr/findDoubtfulWords';
import { buildSpans } from '../../domain/text/buildSpans';
import { usePreferencesStore } from '../../state/preferences';
import { updatePage, type ScanPage } from '../../state/scan';
import { EssayInput } from '../editor/fields/EssayInput';

const RECHECK_DELAY_MS = 1000;

export function PageText({ page: { id, text } }: { page: ScanPage }): ReactElement {
  const colors = useColors();
  const personalWords = usePreferencesStore((preferences) => preferences.personalWords);
  const [marks, setMarks] = useState(() =>
    findDoubtfulWords(text, loadDictionary(), personalWords),
  );

  useEffect(() => {
    const timeout = setTimeout(
      () => setMarks(findDoubtfulWords(text, loadDictionary(), personalWords)),
      RECHECK_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [text, personalWords]);

  function changeText(newText: string): void {
    const change = compareTexts(text, newText);
    setMarks(marks.flatMap((mark) => shiftRange(mark, change) ?? []));
    updatePage(id, { text: newText, isEdited: true });
  }

  const spans = buildSpans(text, marks.slice(0, MAX_HIGHLIGHTED_MARKS)).map((span) => ({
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
      <EssayInput aria-label="Scanned text" spans={spans} onChangeText={changeText} />
    </>
  );
}
