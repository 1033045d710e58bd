import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Shows nothing while online. `detail` says what being offline means on this screen. */
export function OfflineNotice({ detail }: { detail: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return <Notice tone="warning" icon="wifi-off" message={`You're offline. ${detail}`} />;
}
