import type { ReactElement } from 'react';

import { SourceMaterialView } from '../../components/sourceMaterial/SourceMaterialView';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { updateDraft } from '../../domain/editor/editorState';
import { TaskTips } from '../practice/TaskTips';
import { useDraftTask, useEditorSession, useEditorState } from './EditorContext';

export function ReferenceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { updateState } = useEditorSession();
  const task = useDraftTask();
  const { promptText, sourceMaterial } = useEditorState(({ draft }) => draft);

  function removeMaterial(): void {
    onClose();
    updateState((state) => updateDraft(state, { sourceMaterial: undefined }));
  }

  return (
    <Sheet title="Your task" onClose={onClose}>
      {promptText !== '' && <Text color="textSecondary">{promptText}</Text>}
      {sourceMaterial && <SourceMaterialView material={sourceMaterial} />}
      {task ? (
        <TaskTips tips={task.tips} />
      ) : (
        <Button label="Remove this material" variant="neutral" onPress={removeMaterial} />
      )}
    </Sheet>
  );
}
