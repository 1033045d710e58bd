import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { IconName } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { TENTHS_PER_CREDIT, type CreditTx } from '../../domain/credits';

const REASON_LABELS: Record<CreditTx['reason'], { title: string; icon: IconName }> = {
  signup: { title: 'Welcome gift', icon: 'gift' },
  analysis: { title: 'Essay analysis', icon: 'file-text' },
  chat: { title: 'Tutor message', icon: 'message-circle' },
  purchase: { title: 'Credit pack', icon: 'zap' },
  refund: { title: 'Refund', icon: 'rotate-ccw' },
};

interface LedgerRowProps {
  entry: CreditTx;
  /** Shown before the time, where no heading names the day. */
  dayLabel?: string;
}

export function LedgerRow({ entry, dayLabel }: LedgerRowProps): ReactElement {
  const { title, icon } = REASON_LABELS[entry.reason];
  const isGain = entry.deltaTenths > 0;
  const amount = (Math.abs(entry.deltaTenths) / TENTHS_PER_CREDIT).toLocaleString('en-GB');
  const time = format(entry.createdAt, 'HH:mm');
  return (
    <ListRow
      title={title}
      subtitle={dayLabel ? `${dayLabel}, ${time}` : time}
      leading={<IconSquare icon={icon} tone={isGain ? 'primary' : 'neutral'} />}
      trailing={
        <Text variant="label" color={isGain ? 'primary' : 'text'}>
          {isGain ? `+${amount}` : `−${amount}`}
        </Text>
      }
    />
  );
}
