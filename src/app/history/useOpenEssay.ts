import type { EssaySummary } from '../../domain/essaySummary';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function useOpenEssay(): (summary: EssaySummary) => void {
  const navigation = useAppNavigation();
  return ({ id, status }) =>
    navigation.navigate(status === 'draft' ? 'Editor' : 'Feedback', { essayId: id });
}
