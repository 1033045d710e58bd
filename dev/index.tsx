import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/app/App';
import { SignInAccessoryContext } from '../src/app/auth/SignInAccessoryContext';
import { mlKitTextRecognizer } from '../src/services/mlKitTextRecognizer';
import { phoneFileTransfer } from '../src/services/phoneFileTransfer';
import { phonePdfExporter } from '../src/services/phonePdfExporter';
import { provideServices } from '../src/services/services';
import { connectToEmulators } from './connectToEmulators';
import { ModelStandInNotice } from './ModelStandInNotice';
import { browserFileTransfer } from './preview/browserFileTransfer';
import { browserPdfExporter } from './preview/browserPdfExporter';
import { PreviewInputs } from './preview/PreviewInputs';
import { tesseractTextRecognizer } from './preview/tesseractTextRecognizer';
import { SampleAccountButton } from './sampleAccount/SampleAccountButton';
import { emulatorSocialAuthProvider } from './socialAuth/emulatorSocialAuthProvider';
import { TestAccountDialog } from './socialAuth/TestAccountDialog';
import { localBillingClient } from './store/localBillingClient';
import { LocalStoreDialog } from './store/LocalStoreDialog';

const isPreview = Platform.OS === 'web';
const isModelStandIn = process.env.EXPO_PUBLIC_IS_MODEL_STAND_IN === 'true';

connectToEmulators();

provideServices({
  billingClient: localBillingClient,
  fileTransfer: isPreview ? browserFileTransfer : phoneFileTransfer,
  pdfExporter: isPreview ? browserPdfExporter : phonePdfExporter,
  socialAuthProvider: emulatorSocialAuthProvider,
  textRecognizer: isPreview ? tesseractTextRecognizer : mlKitTextRecognizer,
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
