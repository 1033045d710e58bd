import type { ReactElement } from 'react';

import { getScoreTone } from '../../components/tones';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowList } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { getDisplayTitle } from '../../domain/essay';
import { EXAM_FORMATS } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import { formatDay } from '../../domain/formatDay';
import type { ScorePoint } from '../../domain/stats/scoreStats';
import { useNow } from '../../hooks/useNow';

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
          <ListRow
            key={summary.id}
            title={getDisplayTitle(summary)}
            subtitle={`${EXAM_FORMATS[summary.mode].label} · ${formatDay(summary.result.analysedAt, now)}`}
            leading={
              <IconSquare
                text={String(summary.result.overall)}
                tone={getScoreTone(summary.result.overall)}
              />
            }
            onPress={() => onOpenEssay(summary.id)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
