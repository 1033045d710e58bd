import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Skeleton } from '../../components/ui/Skeleton';
import { getSpellingFixKey } from '../../domain/vocabulary/spellingFix';
import { useVocabularyOverview } from '../../hooks/useVocabularyOverview';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ErrorNotice } from '../shared/ErrorNotice';
import { SpellingFixRow } from '../vocabulary/SpellingFixRow';
import { WordBankCard } from '../vocabulary/WordBankCard';
import { TitledRowCard } from './TitledRowCard';

/** A learner has one word bank, so the mode filter does not apply here. */
export function VocabularyStats({ isModeFiltered }: { isModeFiltered: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { overview, error, reload } = useVocabularyOverview();
  if (error !== undefined) return <ErrorNotice error={error} onRetry={reload} />;
  if (!overview) return <Skeleton cardCount={1} />;

  const { growth, spellingFixCount, topSpellingFixes } = overview;
  return (
    <>
      <SectionHeading
        title={isModeFiltered ? 'Vocabulary, all modes' : 'Vocabulary'}
        trailing={
          <Button
            label="See all"
            accessibilityLabel="See all vocabulary"
            variant="text"
            isCompact
            onPress={() => navigation.popTo('Tabs', { screen: 'Vocabulary' })}
            style={styles.link}
          />
        }
      />
      <WordBankCard growth={growth} />
      <TitledRowCard
        title="Spelling corrections"
        trailing={<Chip label={spellingFixCount.toLocaleString('en-GB')} />}
      >
        {topSpellingFixes.map((fix) => (
          <SpellingFixRow key={getSpellingFixKey(fix)} fix={fix} />
        ))}
        {spellingFixCount === 0 && (
          <ListRow title="None so far" subtitle="Words you misspell will be listed here." />
        )}
      </TitledRowCard>
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginRight: -12, marginVertical: -6 },
});
