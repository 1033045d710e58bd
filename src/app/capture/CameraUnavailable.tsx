import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { getServices } from '../../services/services';
import { runInBackground } from '../../state/runInBackground';

export type UnavailableCause = 'not-asked' | 'denied' | 'start-failed';

const EXPLANATIONS: Record<UnavailableCause, ComponentProps<typeof EmptyState>> = {
  'not-asked': {
    icon: 'camera',
    title: 'Scan your essay',
    message:
      'Greenpen uses the camera to turn your page into text. The photo never leaves your phone.',
  },
  denied: {
    icon: 'camera-off',
    tone: 'warning',
    title: 'The camera is off',
    message:
      'Greenpen needs the camera to read your page. Allow it in Settings, or choose a photo.',
  },
  'start-failed': {
    icon: 'camera-off',
    tone: 'danger',
    title: 'The camera did not start',
    message: 'Another app may be using it. You can choose a photo instead.',
  },
};

interface CameraUnavailableProps {
  cause: UnavailableCause;
  /** Android can ask again after one refusal, and after an "Only this time" grant has expired. */
  canRequestPermission: boolean;
  notice: ReactNode;
  onRequestPermission: () => void;
  onOpenGallery: () => void;
  onBack: () => void;
}

export function CameraUnavailable({
  cause,
  canRequestPermission,
  notice,
  onRequestPermission,
  onOpenGallery,
  onBack,
}: CameraUnavailableProps): ReactElement {
  return (
    <Screen
      header={<Header title="Camera import" onBack={onBack} />}
      footer={
        <Footer>
          {canRequestPermission && (
            <Button label="Use the camera" icon="camera" onPress={onRequestPermission} />
          )}
          {cause === 'denied' && (
            <Button
              label="Open Settings"
              icon="settings"
              variant={canRequestPermission ? 'secondary' : 'primary'}
              onPress={() => runInBackground(getServices().openSystemSettings())}
            />
          )}
          <Button
            label="Choose from gallery"
            icon="image"
            variant="secondary"
            onPress={onOpenGallery}
          />
        </Footer>
      }
    >
      {notice}
      <EmptyState {...EXPLANATIONS[cause]} />
    </Screen>
  );
}
