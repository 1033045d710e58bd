import type { ReactElement } from 'react';

import { Chip } from '../../components/ui/Chip';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { formatCredits } from '../../domain/credits';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import type { ScreenProps } from '../navigation/routes';
import { LedgerList } from './LedgerList';
import { QueryFallback } from './QueryFallback';
import { useLedger } from './useLedger';

/** It has no empty state, because a ledger begins with the sign-up grant. */
export function CreditActivityScreen({ navigation }: ScreenProps<'CreditActivity'>): ReactElement {
  const ledger = useLedger();
  const balanceTenths = useBalanceTenths();
  const balance = balanceTenths !== undefined && (
    <Chip tone="primary" label={formatCredits(balanceTenths)} />
  );
  return (
    <Screen
      header={<Header title="Credit activity" onBack={navigation.goBack} trailing={balance} />}
      isScrollable={!ledger.value}
    >
      {ledger.value ? (
        <LedgerList ledger={ledger} />
      ) : (
        <QueryFallback
          query={ledger}
          offlineMessage="Connect to the internet to see how you used your credits."
          errorTitle="We could not load this"
          errorMessage="Your credits are safe. Check your connection and try again."
        />
      )}
    </Screen>
  );
}
