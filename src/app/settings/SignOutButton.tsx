import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { signOutUser } from '../../firebase/auth';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAsyncAction(signOutUser);
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out"
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Sign out?"
          message="Your essays stay on this phone. Sign in with the same email address to see them again."
          action={{ label: 'Yes, sign out', isLoading: signOut.isRunning, onPress: signOut.run }}
          onClose={() => setIsConfirming(false)}
        >
          <OfflineNotice detail="You will need a connection to sign in again." />
          <ErrorNotice error={signOut.error} />
        </Dialog>
      )}
    </>
  );
}
