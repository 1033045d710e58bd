import type { ReactElement } from 'react';

import { IconSquare } from '../../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../../components/ui/ListRow';
import { describeScoreChange } from '../../../domain/comparison/compareScores';
import type { AnalysedEssay } from '../../../domain/essay';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useEarlierVersion } from '../comparison/useEarlierVersion';

export function CompareRow({ essay }: { essay: AnalysedEssay }): ReactElement | null {
  const navigation = useAppNavigation();
  const earlier = useEarlierVersion(essay);
  if (!earlier && !essay.revision) return null;

  const subtitle = earlier?.result
    ? `${describeScoreChange(essay.feedback.overall - earlier.result.overall)} since version\u00A0${earlier.version}`
    : 'See what you changed';
  return (
    <RowCard>
      <ListRow
        title="Compare versions"
        subtitle={subtitle}
        leading={<IconSquare icon="layers" />}
        onPress={() => navigation.navigate('Comparison', { essayId: essay.id })}
      />
    </RowCard>
  );
}
