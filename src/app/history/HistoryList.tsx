import { FlashList, type FlashListRef } from '@shopify/flash-list';
import xor from 'lodash/xor';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/CardSegment';
import { Text } from '../../components/ui/Text';
import { GAP, GUTTER } from '../../constants/layout';
import type { EssaySummary } from '../../domain/essaySummary';
import { formatCount } from '../../domain/formatCount';
import type { HistorySection } from '../../domain/history';
import { DeletableEssayRow } from './DeletableEssayRow';
import { buildHistoryItems, type HistoryItem } from './historyItems';

interface HistoryListProps {
  sections: HistorySection[];
  /** The list returns to its top whenever this changes. */
  filterKey: string;
  now: number;
  isEditing: boolean;
  onDelete: (summary: EssaySummary) => void;
  onEndReached: () => void;
}

export function HistoryList({
  sections,
  filterKey,
  onEndReached,
  ...rowProps
}: HistoryListProps): ReactElement {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [expandedChainIds, setExpandedChainIds] = useState<string[]>([]);
  const items = useMemo(
    () => buildHistoryItems(sections, expandedChainIds),
    [sections, expandedChainIds],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Text role="heading" variant="caption" color="textSecondary" style={styles.heading}>
          {item.title}
        </Text>
      );
    }
    return (
      <CardSegment
        isFirst={item.isFirst}
        isLast={item.isLast}
        style={item.isLast && styles.lastSegment}
      >
        {item.type === 'essay' ? (
          <DeletableEssayRow
            {...rowProps}
            summary={item.summary}
            isEarlierVersion={item.isEarlierVersion}
          />
        ) : (
          <Button
            label={`${item.isExpanded ? 'Hide' : 'Show'} ${formatCount(item.chain.earlierVersions.length, 'earlier version')}`}
            icon={item.isExpanded ? 'chevron-up' : 'chevron-down'}
            variant="text"
            isCompact
            onPress={() => setExpandedChainIds(xor(expandedChainIds, [item.chain.latest.chainId]))}
            style={styles.versionToggle}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      getItemType={(item) => item.type}
      // Anchoring the visible rows would leave a new essay hidden above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  heading: { paddingTop: 4, paddingBottom: 10 },
  lastSegment: { marginBottom: GAP },
  versionToggle: { justifyContent: 'flex-start', gap: 26, paddingLeft: 30, marginTop: -6 },
});
