import { useEffect, useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { isEditable } from '../../domain/essay';
import { useUserId } from '../../hooks/useUserId';
import { createEditorSession, type EditorSession } from '../../state/editorSession';
import { openDraft } from '../../state/openDraft';
import { runInBackground } from '../../state/runInBackground';
import type { ScreenProps } from '../navigation/routes';
import { Editor } from './Editor';
import { EditorContext } from './EditorContext';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const userId = useUserId();
  const { essayId, parentEssayId, taskId, isTimed, scannedText } = route.params ?? {};
  const [session, setSession] = useState<EditorSession>();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    async function startSession(): Promise<void> {
      const essay = await openDraft(userId, { essayId, parentEssayId, taskId, isTimed });
      if (!essay) setIsMissing(true);
      else if (isEditable(essay)) setSession(createEditorSession(userId, essay));
      else navigation.replace('Feedback', { essayId: essay.id });
    }
    runInBackground(startSession());
  }, [navigation, userId, essayId, parentEssayId, taskId, isTimed]);

  if (session) {
    return (
      <EditorContext value={session}>
        <Editor scannedText={scannedText} />
      </EditorContext>
    );
  }
  return (
    <Screen background="surface" header={<Header onBack={navigation.goBack} />}>
      {isMissing ? (
        <EmptyState
          icon="file-text"
          title="Essay not found"
          message="This essay was deleted, or it cannot be opened."
          action={{ label: 'New essay', onPress: () => navigation.replace('Editor') }}
        />
      ) : (
        <Skeleton cardCount={1} />
      )}
    </Screen>
  );
}
