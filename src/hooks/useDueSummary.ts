import { useMemo } from 'react';

import { summariseDueCards, type DueSummary } from '../domain/mistakes/forecast';
import { useMistakeStore } from '../state/mistakes';
import { useNow } from './useNow';

export function useDueSummary(): DueSummary {
  const forecast = useMistakeStore((state) => state.forecast);
  const now = useNow();
  return useMemo(() => summariseDueCards(forecast, now), [forecast, now]);
}
