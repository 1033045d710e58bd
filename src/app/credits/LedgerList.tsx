import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '../../components/ui/CardSegment';
import { Notice } from '../../components/ui/Notice';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { CARD_PADDING, GAP, GUTTER } from '../../constants/layout';
import type { CreditTx } from '../../domain/credits';
import { formatDay } from '../../domain/formatDay';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { OfflineNotice } from '../shared/OfflineNotice';
import { LedgerRow } from './LedgerRow';
import type { Ledger } from './useLedger';

export function LedgerList({ ledger }: { ledger: Ledger }): ReactElement {
  const insets = useSafeAreaInsets();
  const now = useNow();
  const entries = ledger.value?.entries ?? [];

  function renderEntry({ item: entry, index }: ListRenderItemInfo<CreditTx>): ReactElement {
    const isFirst = !isOnSameDay(entry, entries[index - 1]);
    const isLast = !isOnSameDay(entry, entries[index + 1]);
    return (
      <>
        {isFirst && (
          <Text role="heading" variant="caption" color="textSecondary" style={styles.day}>
            {formatDay(entry.createdAt, now)}
          </Text>
        )}
        <CardSegment
          isFirst={isFirst}
          isLast={isLast}
          style={[styles.entry, isLast && styles.lastEntry]}
        >
          <LedgerRow entry={entry} />
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      onEndReached={ledger.loadNextPage}
      ListFooterComponent={<NextPageStatus ledger={ledger} />}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GAP }}
    />
  );
}

function isOnSameDay(entry: CreditTx, neighbour: CreditTx | undefined): boolean {
  return neighbour !== undefined && isSameDay(entry.createdAt, neighbour.createdAt);
}

function NextPageStatus({ ledger }: { ledger: Ledger }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!ledger.value?.nextCursor) return null;
  if (!isOnline) return <OfflineNotice detail="Connect to see older activity." />;
  if (!ledger.hasFailed) return <Skeleton cardCount={1} />;
  return (
    <Notice
      message="We could not load older activity."
      action={{ label: 'Retry', onPress: ledger.retry }}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 8, paddingBottom: 10 },
  entry: { paddingHorizontal: CARD_PADDING },
  lastEntry: { marginBottom: GAP },
});
