import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LabelledBar } from '../../components/ui/LabelledBar';
import { Touchable } from '../../components/ui/Touchable';
import { getCallableContract } from '../../domain/callables';
import { normalizeWord } from '../../domain/text/normalizeWord';
import { CountRow } from './CountRow';
import { formatTimes } from './formatTimes';
import { SpellingFixRow } from './SpellingFixRow';
import type { VocabularyItem } from './useVocabularyItems';
import type { WordSelection } from './WordSheet';

interface VocabularyRowProps {
  item: VocabularyItem;
  onSelect: (selection: WordSelection) => void;
}

export function VocabularyRow({ item, onSelect }: VocabularyRowProps): ReactElement {
  if (item.section === 'spelling') {
    const word = item.fix.right;
    return (
      <SpellingFixRow
        fix={item.fix}
        onPress={isSingleWord(word) ? () => onSelect({ word }) : undefined}
      />
    );
  }

  const { word, count } = item.entry;
  const selectWord = (): void => onSelect({ word, entry: item.entry });
  if (item.section === 'bank') {
    return (
      <CountRow label={word} count={count} onPress={selectWord}>
        {word}
      </CountRow>
    );
  }
  return (
    <Touchable
      aria-label={`${word}, ${formatTimes(count)}`}
      onPress={selectWord}
      style={styles.bar}
    >
      <LabelledBar label={word} value={count} maxValue={item.maxCount} />
    </Touchable>
  );
}

/** A fix can be a phrase, as in `alot` → `a lot`, and the server defines only single words. */
function isSingleWord(text: string): boolean {
  return getCallableContract('defineWord').request.safeParse({ word: normalizeWord(text) }).success;
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, paddingBottom: 9 },
});
