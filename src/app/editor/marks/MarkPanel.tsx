import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { listMarksOfKind, selectMark, type Mark } from '../../../domain/editor/marks';
import { useAndroidBackHandler } from '../../navigation/useAndroidBackHandler';
import { useEditorSession, useEditorState } from '../EditorContext';
import { CorrectionMarkDetails } from './CorrectionMarkDetails';
import { HintMarkDetails } from './HintMarkDetails';
import { getMarkAppearance } from './markAppearance';

export function MarkPanel({ mark }: { mark: Mark }): ReactElement {
  const { updateState } = useEditorSession();
  const editorState = useEditorState((state) => state);
  const marks = listMarksOfKind(editorState, mark.kind);
  const markIndex = marks.findIndex(({ id }) => id === mark.id);
  const markedText = editorState.draft.body.slice(mark.startIndex, mark.endIndex);
  const { label, tone } = getMarkAppearance(mark);
  const showMark = (nextMark: Mark | undefined): void =>
    updateState((state) => selectMark(state, nextMark));

  useAnnouncement(`${label}: ${markedText}`);
  useAndroidBackHandler(() => showMark(undefined));

  return (
    <View>
      <View style={styles.heading}>
        <View style={styles.summary}>
          <Chip label={label} tone={tone} />
          <Text variant="caption" color="textSecondary">
            {markIndex + 1} of {marks.length}
          </Text>
        </View>
        {marks.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={`Previous ${mark.kind}`}
              onPress={() => showMark(marks.at(markIndex - 1))}
            />
            <IconButton
              icon="chevron-right"
              label={`Next ${mark.kind}`}
              onPress={() => showMark(marks[(markIndex + 1) % marks.length])}
            />
          </>
        )}
        <IconButton
          icon="x"
          label={`Close ${mark.kind}`}
          color="textSecondary"
          onPress={() => showMark(undefined)}
        />
      </View>
      {mark.kind === 'hint' ? (
        <HintMarkDetails hint={mark} markedText={markedText} />
      ) : (
        <CorrectionMarkDetails correction={mark} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: -4, marginRight: -12 },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
