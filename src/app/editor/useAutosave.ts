import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { runInBackground } from '../../state/runInBackground';
import { useEditorSession } from './EditorContext';

const AUTOSAVE_INTERVAL_MS = 5000;

export function useAutosave(): void {
  const { store, saveChanges, closeDraft } = useEditorSession();

  useEffect(() => {
    const saveNow = (): void => runInBackground(saveChanges());
    const scheduleSave = throttle(saveNow, AUTOSAVE_INTERVAL_MS, { leading: false });
    const unsubscribe = store.subscribe(({ draft }, { draft: previousDraft }) => {
      if (draft.timer !== previousDraft.timer) saveNow();
      else if (draft !== previousDraft) scheduleSave();
    });
    const appStateSubscription = AppState.addEventListener('change', saveNow);
    // A timed task opens with its timer running, which must survive a restart.
    saveNow();

    return () => {
      unsubscribe();
      appStateSubscription.remove();
      scheduleSave.cancel();
      runInBackground(closeDraft());
    };
  }, [store, saveChanges, closeDraft]);
}
