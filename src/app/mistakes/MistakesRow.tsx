import type { ReactElement } from 'react';

import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { CORRECTION_CATEGORY_LABELS, type CorrectionCategory } from '../../domain/correction';
import { formatCount } from '../../domain/formatCount';
import { useDueSummary } from '../../hooks/useDueSummary';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function MistakesRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const { dueCount, dueCategories } = useDueSummary();
  if (dueCount === 0) return null;
  return (
    <ListRow
      title={`Review ${formatCount(dueCount, 'mistake')}`}
      subtitle={describeCategories(dueCategories)}
      leading={<IconSquare icon="repeat" tone="info" />}
      onPress={() => navigation.navigate('Mistakes')}
    />
  );
}

function describeCategories(categories: CorrectionCategory[]): string {
  const labels = categories
    .filter((category) => category !== 'other')
    .slice(0, 2)
    .map((category) => CORRECTION_CATEGORY_LABELS[category].toLowerCase());
  return labels.length > 0 ? `Mostly ${labels.join(' and ')}` : 'From your own essays';
}
