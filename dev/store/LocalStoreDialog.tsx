import type { ReactElement } from 'react';

import { Dialog } from '../../src/components/ui/Dialog';
import { ListRow, RowList } from '../../src/components/ui/ListRow';
import { paymentRequests, type PaymentOutcome } from './localBillingClient';

const OPTIONS: { outcome: PaymentOutcome; title: string; subtitle?: string }[] = [
  { outcome: 'paid', title: 'Payment succeeds' },
  { outcome: 'pending', title: 'Payment is pending', subtitle: 'It completes when you restart' },
  {
    outcome: 'interrupted',
    title: 'App is killed after paying',
    subtitle: 'Restart to get the credits',
  },
  { outcome: 'failed', title: 'Card is declined' },
  {
    outcome: 'unavailable',
    title: 'Store is unavailable',
    subtitle: 'It is back when you restart',
  },
  { outcome: 'refunded', title: 'Payment is refunded' },
  { outcome: 'forged', title: 'Receipt is forged' },
];

export function LocalStoreDialog(): ReactElement | null {
  const request = paymentRequests.useOpenRequest();
  if (!request) return null;
  return (
    <Dialog
      title="Local store"
      message={`Choose how buying ${request.subject} ends. No money is taken.`}
      onClose={() => request.respond(undefined)}
    >
      <RowList>
        {OPTIONS.map(({ outcome, ...texts }) => (
          <ListRow key={outcome} {...texts} onPress={() => request.respond(outcome)} />
        ))}
      </RowList>
    </Dialog>
  );
}
