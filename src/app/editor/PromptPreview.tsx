import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceMaterialView } from '../../components/sourceMaterial/SourceMaterialView';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { CARD_PADDING, GAP, RADII } from '../../constants/layout';
import type { GeneratedPrompt } from '../../domain/editor/editorState';
import { useEditorState } from './EditorContext';

export function PromptPreview({ prompt }: { prompt: GeneratedPrompt }): ReactElement {
  const colors = useColors();
  const hasQuestion = useEditorState(({ draft }) => draft.promptText.trim() !== '');
  return (
    <>
      <View aria-live="polite" style={[styles.card, { borderColor: colors.border }]}>
        <Text variant="heading" role="heading">
          {prompt.title}
        </Text>
        <Text variant="essay">{prompt.promptText}</Text>
        {prompt.sourceMaterial && <SourceMaterialView material={prompt.sourceMaterial} />}
      </View>
      {hasQuestion && (
        <Text variant="caption" color="warning">
          This prompt will replace your current question.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, padding: CARD_PADDING, borderWidth: 1, borderRadius: RADII.card },
});
