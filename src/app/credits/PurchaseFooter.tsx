import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { Text } from '../../components/ui/Text';
import type { CreditOffer } from '../../domain/creditOffers';
import { formatCredits } from '../../domain/credits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import { buyCredits, usePurchaseStore } from '../../state/purchases';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';
import { PurchaseNotice } from './PurchaseNotice';

export function PurchaseFooter({ offer }: { offer: CreditOffer }): ReactElement {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { step, latestResult } = usePurchaseStore();
  const purchase = useAsyncAction(() => buyCredits(userId, offer.productId));
  // Two notices would cover a small screen at 200% text. An unconfirmed payment matters most.
  const visibleResult =
    isOnline || latestResult?.outcome === 'unconfirmed' ? latestResult : undefined;

  const labelsByStep = {
    idle: `Buy ${formatCredits(offer.creditTenths)} · ${offer.displayPrice}`,
    paying: 'Waiting for the store…',
    confirming: 'Adding your credits…',
  };
  return (
    <Footer>
      {visibleResult ? (
        <PurchaseNotice {...visibleResult} />
      ) : (
        <OfflineNotice detail="Connect to buy credits." />
      )}
      {isOnline && <ErrorNotice error={purchase.error} />}
      <Button
        label={labelsByStep[step]}
        isDisabled={!isOnline}
        isLoading={step !== 'idle'}
        onPress={purchase.run}
      />
      {isOnline && !latestResult && (
        <Text variant="caption" color="textSecondary" align="center">
          One payment. Credits never expire.
        </Text>
      )}
    </Footer>
  );
}
