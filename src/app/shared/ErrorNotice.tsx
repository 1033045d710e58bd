import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { getErrorReason } from '../../firebase/callError';
import { describeError } from './errorMessages';

interface ErrorNoticeProps {
  /** Nothing is shown while this is undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  if (error === undefined) return null;
  const isOffline = getErrorReason(error) === 'offline';
  return (
    <Notice
      message={describeError(error)}
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
