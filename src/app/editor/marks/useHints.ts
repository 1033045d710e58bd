import debounce from 'lodash/debounce';
import { useEffect } from 'react';

import { loadDictionary } from '../../../content/dictionary';
import { setDiagnostics } from '../../../domain/editor/markActions';
import { getActiveTimer } from '../../../domain/editor/timer';
import { lintText } from '../../../domain/lint/lintText';
import { usePreferencesStore } from '../../../state/preferences';
import { useEditorSession, useEditorState } from '../EditorContext';

const IDLE_DELAY_MS = 2000;

/** Recomputes the hints whenever the learner stops typing. */
export function useHints(): void {
  const { store, updateState } = useEditorSession();
  const areHintsEnabled = usePreferencesStore((preferences) => preferences.areHintsEnabled);
  const personalWords = usePreferencesStore((preferences) => preferences.personalWords);
  const isTimed = useEditorState(({ draft }) => getActiveTimer(draft) !== undefined);

  useEffect(() => {
    if (!areHintsEnabled || isTimed) {
      updateState((state) => setDiagnostics(state, []));
      return;
    }

    function lintDraft(): void {
      const { body, promptText } = store.getState().draft;
      const diagnostics = lintText(body, loadDictionary(), { personalWords, promptText });
      updateState((state) => setDiagnostics(state, diagnostics));
    }

    const scheduleLint = debounce(lintDraft, IDLE_DELAY_MS);
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.draft !== previousState.draft) scheduleLint();
    });
    scheduleLint();

    return () => {
      unsubscribe();
      scheduleLint.cancel();
    };
  }, [store, updateState, areHintsEnabled, isTimed, personalWords]);
}
