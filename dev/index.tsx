import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/app/App';
import { SignInAccessoryContext } from '../src/app/auth/SignInAccessoryContext';
import { phoneServices } from '../src/services/phoneServices';
import { provideServices } from '../src/services/services';
import { connectToEmulators } from './connectToEmulators';
import { ModelStandInNotice } from './ModelStandInNotice';
import { PreviewInputs } from './preview/PreviewInputs';
import { previewServices } from './preview/previewServices';
import { SampleAccountButton } from './sampleAccount/SampleAccountButton';
import { emulatorSocialAuthProvider } from './socialAuth/emulatorSocialAuthProvider';
import { TestAccountDialog } from './socialAuth/TestAccountDialog';
import { localBillingClient } from './store/localBillingClient';
import { LocalStoreDialog } from './store/LocalStoreDialog';

const isPreview = Platform.OS === 'web';
const isModelStandIn = process.env.EXPO_PUBLIC_IS_MODEL_STAND_IN === 'true';

connectToEmulators();

provideServices({
  ...(isPreview ? previewServices : phoneServices),
  billingClient: localBillingClient,
  socialAuthProvider: emulatorSocialAuthProvider,
});

function DevApp(): ReactElement {
  const app = (
    <SignInAccessoryContext value={<SampleAccountButton />}>
      <App>
        <LocalStoreDialog />
        <TestAccountDialog />
        {isModelStandIn && <ModelStandInNotice />}
      </App>
    </SignInAccessoryContext>
  );
  return isPreview ? <PreviewInputs>{app}</PreviewInputs> : app;
}

registerRootComponent(DevApp);
