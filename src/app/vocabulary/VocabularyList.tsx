import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '../../components/ui/Card';
import { CardSegment } from '../../components/ui/CardSegment';
import { Entrance } from '../../components/ui/Entrance';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { CARD_PADDING, GAP, GUTTER } from '../../constants/layout';
import type { VocabularyOverview } from '../../domain/vocabulary/overview';
import { ErrorNotice } from '../shared/ErrorNotice';
import {
  useVocabularyItems,
  type VocabularyItem,
  type VocabularySection,
} from './useVocabularyItems';
import { VocabularyRow } from './VocabularyRow';
import { WordBankCard } from './WordBankCard';
import type { WordSelection } from './WordSheet';

const SECTIONS = [
  { value: 'mostUsed', label: 'Most used' },
  { value: 'spelling', label: 'Spelling' },
  { value: 'bank', label: 'Word bank' },
] as const;

const EMPTY_MESSAGES: Record<VocabularySection, string> = {
  mostUsed: 'No English words to count yet.',
  spelling: 'No spelling mistakes so far. Well done!',
  bank: 'No words found. A word joins your bank when you have used it twice.',
};

interface VocabularyListProps {
  overview: VocabularyOverview;
  onSelect: (selection: WordSelection) => void;
}

export function VocabularyList({ overview, onSelect }: VocabularyListProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [section, setSection] = useState<VocabularySection>('mostUsed');
  const [query, setQuery] = useState('');
  const { items, error, reload } = useVocabularyItems(overview, section, query);
  // Without the chart, the search field and its results fit above the keyboard.
  const isTypingQuery = section === 'bank' && isKeyboardVisible;

  function renderItem({ item, index }: ListRenderItemInfo<VocabularyItem>): ReactElement {
    const isFirst = index === 0;
    const isLast = item === items?.at(-1);
    return (
      <CardSegment
        isFirst={isFirst}
        isLast={isLast}
        style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}
      >
        <VocabularyRow item={item} onSelect={onSelect} />
      </CardSegment>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (error !== undefined) return <ErrorNotice error={error} onRetry={reload} />;
    if (!items) return <Skeleton cardCount={1} />;
    return (
      <Card>
        <Text color="textSecondary" align="center">
          {EMPTY_MESSAGES[section]}
        </Text>
      </Card>
    );
  }

  return (
    <FlashList
      data={items ?? []}
      renderItem={renderItem}
      getItemType={(item) => item.section}
      ListHeaderComponent={
        <View style={styles.header}>
          <Entrance>
            {!isTypingQuery && <WordBankCard growth={overview.growth} />}
            <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
            {section === 'bank' && (
              <SearchField label="Search your words" query={query} onChangeQuery={setQuery} />
            )}
          </Entrance>
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { paddingVertical: GAP },
  segment: { paddingHorizontal: CARD_PADDING },
  firstSegment: { paddingTop: 8 },
  lastSegment: { paddingBottom: 8 },
});
