import { useState, type ReactElement } from 'react';

import { SourceMaterialView } from '../../../components/sourceMaterial/SourceMaterialView';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { updateDraft } from '../../../domain/editor/editorState';
import { TaskTips } from '../../practice/TaskTips';
import { useDraftTask, useEditorSession, useEditorState } from '../EditorContext';

export function ReferenceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { updateState } = useEditorSession();
  const task = useDraftTask();
  const { promptText, sourceMaterial } = useEditorState(({ draft }) => draft);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeMaterial(): void {
    onClose();
    updateState((state) => updateDraft(state, { sourceMaterial: undefined }));
  }

  if (isConfirmingRemoval) {
    return (
      <Sheet title="Remove this material?" onClose={onClose}>
        <Text color="textSecondary">
          You cannot get it back, and your feedback will not use it.
        </Text>
        <DoubleTapGuard>
          <ButtonRow
            secondary={{
              label: 'Keep it',
              variant: 'neutral',
              onPress: () => setIsConfirmingRemoval(false),
            }}
            primary={{ label: 'Remove', variant: 'danger', onPress: removeMaterial }}
          />
        </DoubleTapGuard>
      </Sheet>
    );
  }
  return (
    <Sheet title="Your task" onClose={onClose}>
      {promptText !== '' && <Text color="textSecondary">{promptText}</Text>}
      {sourceMaterial && <SourceMaterialView material={sourceMaterial} />}
      {task ? (
        <TaskTips tips={task.tips} />
      ) : (
        <Button
          label="Remove this material"
          icon="trash-2"
          variant="text"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </Sheet>
  );
}
