import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/ui/Notice';
import { GUTTER } from '../../../constants/layout';
import { MAX_FIELD_LENGTHS, type DraftField } from '../../../domain/editor/editorState';
import { getActiveTimer, getDeadline, type Timer } from '../../../domain/editor/timer';
import { formatCount } from '../../../domain/formatCount';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import { useEditorSession, useEditorState } from '../EditorContext';

const FIELD_NAMES: Record<DraftField, string> = {
  title: 'title',
  promptText: 'question',
  body: 'draft',
};

/** Pinned below the header, where the keyboard cannot cover them. */
export function EditorNotices(): ReactElement {
  const refusedField = useEditorState((state) => state.refusedField);
  const timer = useEditorState(({ draft }) => getActiveTimer(draft));
  return (
    <View style={styles.notices}>
      {timer && <TimeUpNotice timer={timer} />}
      {refusedField && <RefusalNotice field={refusedField} />}
    </View>
  );
}

function TimeUpNotice({ timer }: { timer: Timer }): ReactElement | null {
  const seconds = useSecondsUntil(getDeadline(timer));
  const [isDismissed, setIsDismissed] = useState(false);
  if (seconds > 0 || isDismissed) return null;
  return (
    <Notice
      tone="warning"
      icon="clock"
      message="Time is up. Your text is safe. Analyse it now, or keep writing."
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  );
}

function RefusalNotice({ field }: { field: DraftField }): ReactElement {
  const { updateState } = useEditorSession();
  const limit = formatCount(MAX_FIELD_LENGTHS[field], 'character');
  return (
    <Notice
      message={`That text was not added. A ${FIELD_NAMES[field]} can have up to ${limit}.`}
      action={{
        label: 'OK',
        onPress: () => updateState((state) => ({ ...state, refusedField: undefined })),
      }}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: 4, paddingHorizontal: GUTTER },
});
