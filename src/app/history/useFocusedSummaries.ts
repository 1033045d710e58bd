import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { EssaySummary } from '../../domain/essaySummary';
import { useEssayStore } from '../../state/essays';

/** Follows changes only while the screen is focused, so an autosave renders no hidden screen. */
export function useFocusedSummaries(): EssaySummary[] {
  const [summaries, setSummaries] = useState(useEssayStore.getState().summaries);
  useFocusEffect(
    useCallback(() => {
      setSummaries(useEssayStore.getState().summaries);
      return useEssayStore.subscribe((state) => setSummaries(state.summaries));
    }, []),
  );
  return summaries;
}
