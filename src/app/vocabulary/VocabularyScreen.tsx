import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { GradientHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useVocabularyOverview } from '../../hooks/useVocabularyOverview';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ErrorNotice } from '../shared/ErrorNotice';
import { VocabularyList } from './VocabularyList';
import { WordSheet, type WordSelection } from './WordSheet';

export function VocabularyScreen(): ReactElement {
  const { overview, error, reload } = useVocabularyOverview();
  const [selection, setSelection] = useState<WordSelection>();
  if (overview?.growth.length === 0) return <EmptyVocabulary />;

  return (
    <Screen header={<GradientHeader title="Vocabulary" />} isScrollable={!overview}>
      {!overview &&
        (error === undefined ? <Skeleton /> : <ErrorNotice error={error} onRetry={reload} />)}
      {overview && <VocabularyList overview={overview} onSelect={setSelection} />}
      {selection && <WordSheet {...selection} onClose={() => setSelection(undefined)} />}
    </Screen>
  );
}

function EmptyVocabulary(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<GradientHeader title="Vocabulary" />}>
      <EmptyState
        icon="book-open"
        title="Grow your word bank"
        message="The words you use and your spelling corrections appear here after your first feedback."
        action={{ label: 'Write an essay', onPress: () => navigation.navigate('Editor') }}
      />
    </Screen>
  );
}
