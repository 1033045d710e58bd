import type { ReactElement } from 'react';

import { Sheet } from '../../components/ui/Sheet';
import { normalizeWord } from '../../domain/text/normalizeWord';
import type { VocabularyEntry } from '../../domain/vocabulary/totals';
import { WordDefinition } from './WordDefinition';
import { WordUsage } from './WordUsage';

export interface WordSelection {
  word: string;
  /** Absent for the correct form of a misspelling, which the learner may never have written. */
  entry?: VocabularyEntry;
}

export function WordSheet({
  word,
  entry,
  onClose,
}: WordSelection & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={word} onClose={onClose}>
      <WordDefinition word={normalizeWord(word)} />
      {entry && <WordUsage entry={entry} />}
    </Sheet>
  );
}
