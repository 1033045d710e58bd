import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { formatCredits } from '../../domain/credits';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface InsufficientCreditsNoticeProps {
  costTenths: number;
  /** Completes "You need 1 credit to". */
  purpose: string;
}

export function InsufficientCreditsNotice({
  costTenths,
  purpose,
}: InsufficientCreditsNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="warning"
      icon="zap"
      message={`You need ${formatCredits(costTenths)} to ${purpose}.`}
      action={{ label: 'Get credits', onPress: () => navigation.navigate('Store') }}
    />
  );
}
