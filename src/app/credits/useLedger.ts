import { useCallback, useState } from 'react';

import { fetchLedgerPage, type LedgerPage } from '../../firebase/ledger';
import { useUserId } from '../../hooks/useUserId';
import { useOnlineQuery, type OnlineQuery } from './useOnlineQuery';

const PAGE_SIZE = 30;

/** `value.entries` holds every page loaded so far. */
export interface Ledger extends OnlineQuery<LedgerPage> {
  loadNextPage: () => void;
}

export function useLedger(): Ledger {
  const userId = useUserId();
  const [earlierPages, setEarlierPages] = useState<LedgerPage>({ entries: [] });

  const appendPage = useCallback(async () => {
    const page = await fetchLedgerPage(userId, PAGE_SIZE, earlierPages.nextCursor);
    return { ...page, entries: [...earlierPages.entries, ...page.entries] };
  }, [userId, earlierPages]);
  const query = useOnlineQuery(appendPage);

  function loadNextPage(): void {
    if (query.value?.nextCursor) setEarlierPages(query.value);
  }

  return { ...query, loadNextPage };
}
