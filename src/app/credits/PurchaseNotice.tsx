import { useEffect, type ReactElement } from 'react';

import type { IconName } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import type { Tone } from '../../constants/colors';
import { formatCredits } from '../../domain/credits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserId } from '../../hooks/useUserId';
import { playSuccessHaptic } from '../../services/haptics';
import {
  replayUnfinishedPurchases,
  type PurchaseOutcome,
  type PurchaseResult,
} from '../../state/purchases';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { REASON_MESSAGES } from '../shared/errorMessages';

const WAITING = { tone: 'info', icon: 'clock' } as const;

const NOTICES: Record<
  Exclude<PurchaseOutcome, 'credited' | 'duplicate' | 'unconfirmed'>,
  { message: string; tone?: Tone; icon?: IconName }
> = {
  cancelled: { tone: 'neutral', icon: 'info', message: 'Purchase cancelled. You paid nothing.' },
  pending: { ...WAITING, message: REASON_MESSAGES['receipt-pending'] },
  'receipt-pending': { ...WAITING, message: REASON_MESSAGES['receipt-pending'] },
  'already-owned': { ...WAITING, message: 'Your last order for this pack is not complete yet.' },
  failed: { message: 'The payment did not work. Check your payment method and try again.' },
  unavailable: { message: REASON_MESSAGES['store-unavailable'] },
  'receipt-invalid': { message: REASON_MESSAGES['receipt-invalid'] },
  'receipt-revoked': { message: REASON_MESSAGES['receipt-revoked'] },
  'receipt-wrong-account': { tone: 'warning', message: REASON_MESSAGES['receipt-wrong-account'] },
};

export function PurchaseNotice({ outcome, creditedTenths = 0 }: PurchaseResult): ReactElement {
  if (outcome === 'unconfirmed') return <UnconfirmedNotice />;
  if (outcome === 'credited' || outcome === 'duplicate') {
    return <SuccessNotice creditedTenths={creditedTenths} />;
  }
  return <Notice {...NOTICES[outcome]} />;
}

/** `creditedTenths` is 0 when an earlier call, whose reply was lost, added the credits. */
function SuccessNotice({ creditedTenths }: { creditedTenths: number }): ReactElement {
  const navigation = useAppNavigation();
  useEffect(() => playSuccessHaptic(), []);
  const summary =
    creditedTenths > 0
      ? `${formatCredits(creditedTenths)} added`
      : 'Your new credits are in your balance';
  return (
    <Notice
      tone="primary"
      icon="check-circle"
      message={`${summary}. Thank you!`}
      action={{ label: 'Done', onPress: navigation.goBack }}
    />
  );
}

function UnconfirmedNotice(): ReactElement {
  const userId = useUserId();
  const replay = useAsyncAction(() => replayUnfinishedPurchases(userId));
  return (
    <Notice
      {...WAITING}
      message="Your payment is safe. Your credits are on their way."
      action={{ label: replay.isRunning ? 'Checking…' : 'Check now', onPress: replay.run }}
    />
  );
}
