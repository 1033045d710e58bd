import { findEarlierVersion } from '../../../domain/comparison/findEarlierVersion';
import type { Essay } from '../../../domain/essay';
import type { EssaySummary } from '../../../domain/essaySummary';
import { useEssayStore } from '../../../state/essays';

export function useEarlierVersion(essay: Essay | undefined): EssaySummary | undefined {
  return useEssayStore(({ summaries }) => essay && findEarlierVersion(essay, summaries));
}
