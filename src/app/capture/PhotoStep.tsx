import type { PermissionStatus } from 'expo-camera';
import { useState, type ReactElement } from 'react';

import { Header } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { MAX_SCAN_PAGES } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { pickPhotos } from '../../services/photos';
import { useAndroidBackHandler } from '../navigation/useAndroidBackHandler';
import { CameraUnavailable, type UnavailableCause } from './CameraUnavailable';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

const CAUSES: Record<PermissionStatus, UnavailableCause> = {
  undetermined: 'not-asked',
  denied: 'denied',
  granted: 'start-failed',
};

interface PhotoStepProps {
  title: string;
  maxPhotoCount: number;
  onCameraPhoto: (uri: string) => void;
  onGalleryPhotos: (uris: string[]) => void;
  onClose: () => void;
}

export function PhotoStep({
  title,
  maxPhotoCount,
  onCameraPhoto,
  onGalleryPhotos,
  onClose,
}: PhotoStepProps): ReactElement {
  const { permission, requestPermission } = useCameraAccess();
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const [isOverLimit, setIsOverLimit] = useState(false);
  useAndroidBackHandler(onClose);

  const gallery = useAsyncAction(async () => {
    const uris = maxPhotoCount > 0 ? await pickPhotos(maxPhotoCount) : [];
    // Older Android pickers ignore the selection limit.
    const hasTooMany = maxPhotoCount === 0 || uris.length > maxPhotoCount;
    setIsOverLimit(hasTooMany);
    if (uris.length > 0 && !hasTooMany) onGalleryPhotos(uris);
  });

  const notice = (
    <>
      {isOverLimit && (
        <Notice message={`That is too many photos. A scan holds up to ${MAX_SCAN_PAGES} pages.`} />
      )}
      {gallery.error !== undefined && (
        <Notice message="We could not open that photo. Choose another one." />
      )}
    </>
  );

  if (!permission) {
    return (
      <Screen header={<Header title="Camera import" onBack={onClose} />}>
        <Skeleton cardCount={1} />
      </Screen>
    );
  }
  if (!permission.granted || hasStartFailed) {
    return (
      <CameraUnavailable
        cause={CAUSES[permission.status]}
        canRequestPermission={!permission.granted && permission.canAskAgain}
        notice={notice}
        onRequestPermission={requestPermission}
        onOpenGallery={gallery.run}
        onBack={onClose}
      />
    );
  }
  return (
    <Viewfinder
      title={title}
      isFull={maxPhotoCount === 0}
      notice={notice}
      onPhoto={onCameraPhoto}
      onStartFailure={() => setHasStartFailed(true)}
      onOpenGallery={gallery.run}
      onClose={onClose}
    />
  );
}
