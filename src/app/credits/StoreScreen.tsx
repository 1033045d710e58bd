import { useEffect, useState, type ReactElement } from 'react';

import { Entrance } from '../../components/ui/Entrance';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useUserId } from '../../hooks/useUserId';
import { dismissPurchaseResult, fetchCreditOffers } from '../../state/purchases';
import { synchroniseWithServer } from '../../state/synchronise';
import type { ScreenProps } from '../navigation/routes';
import { BalanceCard } from './BalanceCard';
import { PackList } from './PackList';
import { PurchaseFooter } from './PurchaseFooter';
import { QueryFallback } from './QueryFallback';
import { RecentActivity } from './RecentActivity';
import { useOnlineQuery } from './useOnlineQuery';

const DEFAULT_PRODUCT_ID = 'credits_30';

export function StoreScreen({ navigation }: ScreenProps<'Store'>): ReactElement {
  const userId = useUserId();
  const offersQuery = useOnlineQuery(fetchCreditOffers);
  const [productId, setProductId] = useState(DEFAULT_PRODUCT_ID);
  const offers = offersQuery.value ?? [];
  const selectedOffer = offers.find((offer) => offer.productId === productId) ?? offers[0];

  useEffect(() => {
    synchroniseWithServer();
    return () => dismissPurchaseResult(userId);
  }, [userId]);

  return (
    <Screen
      header={<Header title="Get credits" onBack={navigation.goBack} />}
      footer={selectedOffer && <PurchaseFooter offer={selectedOffer} />}
    >
      <Entrance>
        <BalanceCard />
      </Entrance>
      {selectedOffer ? (
        <Entrance index={1}>
          <PackList
            offers={offers}
            selectedProductId={selectedOffer.productId}
            onSelect={setProductId}
          />
        </Entrance>
      ) : (
        <QueryFallback
          query={offersQuery}
          offlineMessage="Connect to the internet to see prices and buy credits."
          errorTitle="The store is not available"
          errorMessage="Check that you are signed in to your phone's app store and that purchases are allowed."
        />
      )}
      <Entrance index={2}>
        <RecentActivity />
      </Entrance>
    </Screen>
  );
}
