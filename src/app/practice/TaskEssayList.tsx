import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import type { Tone } from '../../constants/colors';
import type { EssaySummary } from '../../domain/essaySummary';
import { formatCount } from '../../domain/formatCount';
import { formatDay } from '../../domain/formatDay';
import type { Task } from '../../domain/practice/task';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTaskEssays } from './useTaskEssays';

/** History lists the older ones. */
const MAX_ROW_COUNT = 5;

const STATUS_STYLES: Record<EssaySummary['status'], { title: string; icon: IconName; tone: Tone }> =
  {
    draft: { title: 'Draft', icon: 'edit-3', tone: 'neutral' },
    analysing: { title: 'Getting your feedback…', icon: 'loader', tone: 'info' },
    analysed: { title: 'Feedback', icon: 'check', tone: 'primary' },
    failed: { title: 'Not scored', icon: 'alert-circle', tone: 'danger' },
  };

export function TaskEssayList({ task }: { task: Task }): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useNow();
  const { essays, draft } = useTaskEssays(task.id);
  if (essays.length === 0) return null;
  return (
    <>
      <SectionHeading title="Your latest answers" />
      <RowCard>
        {essays.slice(0, MAX_ROW_COUNT).map(({ id, status, wordCount, updatedAt, result }) => (
          <ListRow
            key={id}
            title={STATUS_STYLES[status].title}
            subtitle={`${formatDay(updatedAt, now)} · ${formatCount(wordCount, 'word')}`}
            leading={
              result ? (
                <IconSquare
                  text={String(result.overall)}
                  tone={result.overall >= task.unlockScore ? 'primary' : 'warning'}
                />
              ) : (
                <IconSquare icon={STATUS_STYLES[status].icon} tone={STATUS_STYLES[status].tone} />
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
