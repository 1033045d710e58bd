import { useState, type ReactElement } from 'react';

import { Sheet } from '../../components/ui/Sheet';
import { usePreferencesStore } from '../../state/preferences';
import { ConsentRequest } from './ConsentRequest';

interface ConsentGate {
  /** Runs `action` at once if the user has agreed to the AI service, and otherwise asks first. */
  runWithConsent: (action: () => void) => void;
  /** Render this in the screen. */
  consentSheet: ReactElement | undefined;
}

export function useConsentGate(): ConsentGate {
  const hasAiConsent = usePreferencesStore((preferences) => preferences.hasAiConsent);
  const [pending, setPending] = useState<{ action: () => void }>();
  const closeSheet = (): void => setPending(undefined);

  function runPendingAction(): void {
    closeSheet();
    pending?.action();
  }

  return {
    runWithConsent: (action) => (hasAiConsent ? action() : setPending({ action })),
    consentSheet: pending && (
      <Sheet title="Before we send your text" onClose={closeSheet}>
        <ConsentRequest onAgree={runPendingAction} onDecline={closeSheet} />
      </Sheet>
    ),
  };
}
