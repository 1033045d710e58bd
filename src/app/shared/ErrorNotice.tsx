import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { describeError } from './errorMessages';

interface ErrorNoticeProps {
  /** Nothing is shown while this is undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  if (error === undefined) return null;
  return (
    <Notice
      message={describeError(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
