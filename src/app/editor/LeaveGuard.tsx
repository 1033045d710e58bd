import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../../components/ui/Dialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { hasUnsavedChanges } from '../../state/editorSession';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEditorSession, useEditorState } from './EditorContext';

/** Saves before the screen closes, and asks first if that save fails. */
export function LeaveGuard(): ReactElement | null {
  const navigation = useAppNavigation();
  const { saveChanges } = useEditorSession();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const leave = useAsyncAction((action: NavigationAction) =>
    saveChanges().then(
      () => navigation.dispatch(action),
      () => setBlockedAction(action),
    ),
  );
  usePreventRemove(useEditorState(hasUnsavedChanges), ({ data }) => leave.run(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      title="Leave without saving?"
      message="We could not save your latest changes. Stay to copy your text, or free some space on your phone."
      action={{
        label: 'Leave and lose changes',
        isDestructive: true,
        onPress: () => {
          setBlockedAction(undefined);
          navigation.dispatch(blockedAction);
        },
      }}
      closeLabel="Stay"
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
