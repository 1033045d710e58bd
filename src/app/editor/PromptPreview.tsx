import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SourceMaterialView } from '../../components/sourceMaterial/SourceMaterialView';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { CARD_PADDING, GAP, RADII } from '../../constants/layout';
import type { GeneratedPrompt } from '../../domain/editor/editorState';
import { useEditorState } from './EditorContext';

const MAX_HEIGHT_FRACTION = 0.48;

/** Long material scrolls inside the card, so the sheet's buttons stay in view. */
export function PromptPreview({ prompt }: { prompt: GeneratedPrompt }): ReactElement {
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const hasQuestion = useEditorState(({ draft }) => draft.promptText.trim() !== '');
  return (
    <>
      <ScrollView
        key={prompt.promptText}
        persistentScrollbar
        style={[styles.card, { maxHeight, borderColor: colors.border }]}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading">
          {prompt.title}
        </Text>
        <Text variant="essay">{prompt.promptText}</Text>
        {prompt.sourceMaterial && <SourceMaterialView material={prompt.sourceMaterial} />}
      </ScrollView>
      {hasQuestion && (
        <Text variant="caption" color="warning">
          This prompt will replace your current question.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  content: { gap: GAP, padding: CARD_PADDING },
});
