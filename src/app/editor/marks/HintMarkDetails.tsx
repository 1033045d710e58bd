import union from 'lodash/union';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { ChipButton } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { Text } from '../../../components/ui/Text';
import { loadDictionary } from '../../../content/dictionary';
import { ignoreHint, replaceHint } from '../../../domain/editor/markActions';
import type { HintMark } from '../../../domain/editor/marks';
import { suggestSpellings } from '../../../domain/spelling/suggestSpellings';
import { normalizeWord } from '../../../domain/text/normalizeWord';
import { useUserId } from '../../../hooks/useUserId';
import { playLightHaptic } from '../../../services/haptics';
import { updatePreferences, usePreferencesStore } from '../../../state/preferences';
import { runInBackground } from '../../../state/runInBackground';
import { useEditorSession } from '../EditorContext';
import { PanelScrollView } from './PanelScrollView';

const MAX_SPELLINGS = 3;

interface HintMarkDetailsProps {
  hint: HintMark;
  markedText: string;
}

export function HintMarkDetails({ hint, markedText }: HintMarkDetailsProps): ReactElement {
  const userId = useUserId();
  const { updateState } = useEditorSession();
  const personalWords = usePreferencesStore((preferences) => preferences.personalWords);
  const isSpelling = hint.ruleId === 'spelling';
  const spellings = useMemo(
    () => (isSpelling ? suggestSpellings(markedText, loadDictionary()) : []),
    [isSpelling, markedText],
  );
  const replacements = hint.replacements ?? spellings.slice(0, MAX_SPELLINGS);

  function applyReplacement(replacement: string): void {
    playLightHaptic();
    updateState((state) => replaceHint(state, hint, replacement));
  }

  function hideHint(): void {
    updateState((state) => ignoreHint(state, hint));
  }

  function addPersonalWord(): void {
    runInBackground(
      updatePreferences(userId, {
        personalWords: union(personalWords, [normalizeWord(markedText)]),
      }),
    );
    hideHint();
  }

  const replacementButtons = replacements.map((replacement) => (
    <Button
      key={replacement}
      label={isSpelling ? replacement : `Replace with “${replacement}”`}
      accessibilityLabel={`Replace with ${replacement}`}
      variant="secondary"
      isCompact
      onPress={() => applyReplacement(replacement)}
    />
  ));

  // Every hint has two rows, so Previous and Next keep their position.
  return (
    <>
      {spellings.length > 0 ? (
        <ChipRow>{replacementButtons}</ChipRow>
      ) : (
        <PanelScrollView>
          <Text>{hint.message}</Text>
        </PanelScrollView>
      )}
      <View style={styles.actions}>
        {!isSpelling && replacementButtons}
        <ChipButton label="Ignore" icon="eye-off" onPress={hideHint} />
        {isSpelling && <ChipButton label="Add to my words" icon="plus" onPress={addPersonalWord} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
