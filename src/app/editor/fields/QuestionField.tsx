import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/ThemeProvider';
import { Touchable } from '../../../components/ui/Touchable';
import { GAP, MIN_TARGET_SIZE, RADII } from '../../../constants/layout';
import { TEXT_STYLES } from '../../../constants/typography';
import { editField } from '../../../domain/editor/editorState';
import { useDraftTask, useEditorSession, useEditorState } from '../EditorContext';
import { useInputProps } from './useInputProps';

export function QuestionField(): ReactElement {
  const colors = useColors();
  const inputProps = useInputProps();
  const task = useDraftTask();
  const { updateState } = useEditorSession();
  const promptText = useEditorState(({ draft }) => draft.promptText);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? promptText !== '';
  const isAbsent = !isExpanded && promptText === '';
  const label = isAbsent ? 'Add the question (optional)' : 'Question';
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceMuted }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.excerpt}>
          {!isExpanded && promptText}
        </Text>
        <Icon name={isAbsent ? 'plus' : chevron} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && task && <Text style={styles.question}>{promptText}</Text>}
      {isExpanded && !task && (
        <TextInput
          {...inputProps}
          aria-label="Question"
          placeholder="Type or paste the question."
          autoFocus={promptText === ''}
          value={promptText}
          onFocus={() => setIsExpandedByUser(true)}
          onChangeText={(text) => updateState((state) => editField(state, 'promptText', text))}
          style={[TEXT_STYLES.body, styles.question, { color: colors.text }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.button },
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
  excerpt: { flex: 1 },
  question: { marginTop: -8, paddingHorizontal: 14, paddingTop: 0, paddingBottom: GAP },
});
