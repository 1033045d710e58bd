import { useEffect } from 'react';

import { appendScannedText } from '../../domain/editor/editorState';
import { runInBackground } from '../../state/runInBackground';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEditorSession } from './EditorContext';

/** Appends the route's `scannedText` and clears the parameter, so that it is appended once. */
export function useScannedText(scannedText: string | undefined): void {
  const navigation = useAppNavigation();
  const { updateState, saveChanges } = useEditorSession();

  useEffect(() => {
    if (!scannedText) return;
    updateState((state) => appendScannedText(state, scannedText));
    navigation.setParams({ scannedText: undefined });
    runInBackground(saveChanges());
  }, [scannedText, navigation, updateState, saveChanges]);
}
