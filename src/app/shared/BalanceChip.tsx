import type { ReactElement } from 'react';

import { ChipButton, type ChipTone } from '../../components/ui/Chip';
import { formatCredits } from '../../domain/credits';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function BalanceChip({ tone = 'primary' }: { tone?: ChipTone }): ReactElement {
  const navigation = useAppNavigation();
  const balanceTenths = useBalanceTenths();
  const label = balanceTenths === undefined ? 'Credits' : formatCredits(balanceTenths);
  return (
    <ChipButton icon="zap" label={label} tone={tone} onPress={() => navigation.navigate('Store')} />
  );
}
