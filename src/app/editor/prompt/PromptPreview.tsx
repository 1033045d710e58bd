import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SourceMaterialView } from '../../../components/sourceMaterial/SourceMaterialView';
import { Chip, ChipButton } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/ThemeProvider';
import { CARD_PADDING, GAP, RADII } from '../../../constants/layout';
import type { GeneratedPrompt } from '../../../domain/editor/editorState';
import { EXAM_FORMATS } from '../../../domain/examModes';
import { useEditorState } from '../EditorContext';

const MAX_HEIGHT_FRACTION = 0.48;

interface PromptPreviewProps {
  prompt: GeneratedPrompt;
  /** It discards `prompt`, so omit it when no other prompt can be generated. */
  onChangeOptions?: () => void;
}

/** Long material scrolls inside the card, so the sheet's buttons stay in view. */
export function PromptPreview({ prompt, onChangeOptions }: PromptPreviewProps): ReactElement {
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const hasQuestion = useEditorState(({ draft }) => draft.promptText.trim() !== '');
  const optionsLabel = `${EXAM_FORMATS[prompt.mode].label} · ${capitalize(prompt.topicArea)}`;
  return (
    <>
      <View style={styles.row}>
        {onChangeOptions ? (
          <ChipButton
            label={optionsLabel}
            accessibilityLabel="Change mode or topic"
            tone="primary"
            trailingIcon="chevron-down"
            onPress={onChangeOptions}
          />
        ) : (
          <Chip label={optionsLabel} tone="primary" />
        )}
      </View>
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
  row: { flexDirection: 'row' },
  card: { borderWidth: 1, borderRadius: RADII.card },
  content: { gap: GAP, padding: CARD_PADDING },
});
