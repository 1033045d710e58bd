import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { RowList } from '../../components/ui/ListRow';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { ConsentPoints } from './ConsentPoints';

interface ConsentRequestProps {
  onAgree?: () => void;
  onDecline: () => void;
}

/** The content of the consent sheet. A sheet that is already open shows it in place. */
export function ConsentRequest({ onAgree, onDecline }: ConsentRequestProps): ReactElement {
  const updatePreferences = useUpdatePreferences();

  function giveConsent(): void {
    updatePreferences({ hasAiConsent: true });
    onAgree?.();
  }

  return (
    <>
      <RowList>
        <ConsentPoints />
      </RowList>
      <Button label="Agree and continue" onPress={giveConsent} />
      <Button label="Not now" variant="neutral" onPress={onDecline} />
    </>
  );
}
