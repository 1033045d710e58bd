import { useState, type ReactElement } from 'react';

import { Dialog } from '../../src/components/ui/Dialog';
import { TextField } from '../../src/components/ui/TextField';
import { emailRequests } from './emulatorSocialAuthProvider';

export function TestAccountDialog(): ReactElement | null {
  const request = emailRequests.useOpenRequest();
  const [email, setEmail] = useState('learner@example.com');
  if (!request) return null;
  return (
    <Dialog
      title={`${request.subject} test account`}
      message="The Auth emulator accepts any address as verified."
      action={{ label: 'Use this account', onPress: () => request.respond(email.trim()) }}
      onClose={() => request.respond(undefined)}
    >
      <TextField
        label="Test account address"
        icon="user"
        value={email}
        onChangeText={setEmail}
        inputMode="email"
        autoCapitalize="none"
      />
    </Dialog>
  );
}
