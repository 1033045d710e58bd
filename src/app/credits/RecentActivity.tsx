import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Skeleton } from '../../components/ui/Skeleton';
import { GAP } from '../../constants/layout';
import { formatDay } from '../../domain/formatDay';
import { fetchLedgerPage } from '../../firebase/ledger';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useUserId } from '../../hooks/useUserId';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { LedgerRow } from './LedgerRow';
import { useOnlineQuery } from './useOnlineQuery';

const ENTRY_COUNT = 3;

export function RecentActivity(): ReactElement | null {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const now = useNow();
  const isOnline = useIsOnline();
  const fetchEntries = useCallback(() => fetchLedgerPage(userId, ENTRY_COUNT), [userId]);
  const { value: page, hasFailed, retry } = useOnlineQuery(fetchEntries, useBalanceTenths());
  if (!page && !isOnline) return null;

  return (
    <>
      <SectionHeading
        title="Recent activity"
        trailing={
          <Button
            label="See all"
            accessibilityLabel="See all credit activity"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('CreditActivity')}
            style={styles.link}
          />
        }
      />
      {hasFailed && (
        <Notice
          message="We could not load your latest activity."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {!page && !hasFailed && <Skeleton cardCount={1} />}
      {page && (
        <RowCard>
          {page.entries.map((entry) => (
            <LedgerRow key={entry.id} entry={entry} dayLabel={formatDay(entry.createdAt, now)} />
          ))}
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginRight: -GAP, marginVertical: -8 },
});
