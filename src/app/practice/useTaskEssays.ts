import { useShallow } from 'zustand/react/shallow';

import { isEditable } from '../../domain/essay';
import type { EssaySummary } from '../../domain/essaySummary';
import { useEssayStore } from '../../state/essays';

interface TaskEssays {
  /** Most recently changed first. */
  essays: EssaySummary[];
  draft: EssaySummary | undefined;
}

export function useTaskEssays(taskId: string): TaskEssays {
  const essays = useEssayStore(
    useShallow(({ summaries }) =>
      summaries
        .filter((summary) => summary.taskId === taskId)
        .sort((first, second) => second.updatedAt - first.updatedAt),
    ),
  );
  return { essays, draft: essays.find(isEditable) };
}
