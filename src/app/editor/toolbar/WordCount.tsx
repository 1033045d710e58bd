import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { EXAM_FORMATS, formatWordRange } from '../../../domain/examModes';
import { MAX_ESSAY_WORDS, MIN_ESSAY_WORDS } from '../../../domain/limits';
import { useDraftTask, useEditorState } from '../EditorContext';
import { useIsNarrowScreen } from '../useIsNarrowScreen';

export function WordCount({ isCompact }: { isCompact: boolean }): ReactElement {
  const task = useDraftTask();
  const mode = useEditorState(({ draft }) => draft.mode);
  const wordCount = useEditorState(({ draft }) => draft.wordCount);
  const range = task ?? EXAM_FORMATS[mode].wordRange;
  const isOverRange = wordCount > (range?.maxWords ?? MAX_ESSAY_WORDS);
  const isSuffixVisible = !useIsNarrowScreen() || !isCompact;
  const unit = wordCount === 1 ? 'word' : 'words';
  const suffix = range && !isCompact ? ` of ${formatWordRange(range)}` : ` ${unit}`;

  return (
    <View style={[styles.count, !isCompact && styles.full]}>
      <Text variant="caption" color="textSecondary" numberOfLines={isCompact ? 1 : undefined}>
        <Text variant="chip" color={isOverRange ? 'warning' : 'text'}>
          {wordCount.toLocaleString('en-GB')}
        </Text>
        {isSuffixVisible && suffix}
      </Text>
      <ProgressBar
        fraction={Math.min(1, wordCount / (range?.minWords ?? MIN_ESSAY_WORDS))}
        height={4}
        color={isOverRange ? 'warning' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With an automatic basis, Yoga measures a full bar as the whole row and wraps the other items.
  count: { flex: 1, gap: 4 },
  full: { minWidth: '48%' },
});
