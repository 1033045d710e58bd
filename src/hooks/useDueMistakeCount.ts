import { useDueSummary } from './useDueSummary';

export function useDueMistakeCount(): number {
  return useDueSummary().dueCount;
}
