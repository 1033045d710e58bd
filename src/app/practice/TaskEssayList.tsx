import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import type { EssaySummary } from '../../domain/essaySummary';
import { formatCount } from '../../domain/formatCount';
import type { Task } from '../../domain/practice/task';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTaskEssays } from './useTaskEssays';

/** History lists the older ones. */
const MAX_ROW_COUNT = 5;

const STATUS_LABELS: Record<EssaySummary['status'], string> = {
  draft: 'Draft',
  analysing: 'Being analysed',
  analysed: 'Feedback',
  failed: 'Not scored',
};

export function TaskEssayList({ task }: { task: Task }): ReactElement | null {
  const navigation = useAppNavigation();
  const { essays, draft } = useTaskEssays(task.id);
  if (essays.length === 0) return null;
  return (
    <>
      <SectionHeading title="Your latest answers" />
      <RowCard>
        {essays.slice(0, MAX_ROW_COUNT).map(({ id, status, wordCount, updatedAt, result }) => (
          <ListRow
            key={id}
            title={STATUS_LABELS[status]}
            subtitle={`${format(updatedAt, 'd MMM')} · ${formatCount(wordCount, 'word')}`}
            leading={
              result ? (
                <IconSquare
                  text={String(result.overall)}
                  tone={result.overall >= task.unlockScore ? 'primary' : 'warning'}
                />
              ) : (
                <IconSquare icon="edit-3" tone="neutral" />
              )
            }
            onPress={() =>
              navigation.navigate(status === 'draft' ? 'Editor' : 'Feedback', { essayId: id })
            }
          />
        ))}
      </RowCard>
      {draft && (
        <Button
          label="Start a new draft"
          icon="plus"
          variant="text"
          onPress={() => navigation.navigate('Editor', { taskId: task.id })}
        />
      )}
    </>
  );
}
