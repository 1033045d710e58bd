import type { ReactElement } from 'react';

import { RowList } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { formatCount } from '../../domain/formatCount';
import type { ScorePoint } from '../../domain/stats/scoreStats';
import { useNow } from '../../hooks/useNow';
import { EssayRow } from '../history/EssayRow';

interface ScorePointSheetProps {
  point: ScorePoint;
  onOpenEssay: (essayId: string) => void;
  onClose: () => void;
}

/** Lists the essays behind a point that is an average of several. */
export function ScorePointSheet({
  point,
  onOpenEssay,
  onClose,
}: ScorePointSheetProps): ReactElement {
  const now = useNow();
  return (
    <Sheet
      title={`${formatCount(point.summaries.length, 'essay')}, average ${point.averageScore}`}
      onClose={onClose}
    >
      <RowList>
        {point.summaries.toReversed().map((summary) => (
          <EssayRow
            key={summary.id}
            summary={summary}
            now={now}
            onPress={() => onOpenEssay(summary.id)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
