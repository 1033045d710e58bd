import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from '../../components/ui/Dialog';
import { MAX_SCAN_PAGES } from '../../domain/limits';
import { addPages, replacePhoto, useScanStore } from '../../state/scan';
import type { ScreenProps } from '../navigation/routes';
import { PhotoStep } from './PhotoStep';
import { ReviewFooter } from './ReviewFooter';
import { ReviewStep } from './ReviewStep';
import { useScanSession } from './useScanSession';

export function CameraScreen(props: ScreenProps<'Camera'>): ReactElement {
  const { navigation } = props;
  const hasPages = useScanStore((scan) => scan.pages.length > 0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasPages, ({ data: { action } }) => {
    const isAddingToEssay = action.type === 'POP_TO';
    if (isAddingToEssay) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <>
      <ScanSteps {...props} />
      {blockedAction && (
        <Dialog
          title="Discard this scan?"
          message="Its text has not been added to your essay."
          action={{
            label: 'Discard',
            isDestructive: true,
            onPress: () => {
              setBlockedAction(undefined);
              navigation.dispatch(blockedAction);
            },
          }}
          closeLabel="Keep checking"
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </>
  );
}

function ScanSteps({ navigation, route }: ScreenProps<'Camera'>): ReactElement {
  const pages = useScanStore((scan) => scan.pages);
  const [step, setStep] = useState<'add' | 'retake' | 'review'>('add');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const page = pages[pageIndex];
  const showReview = (): void => setStep('review');
  useScanSession(showReview);

  function showPhotoStep(): void {
    setSelectedIndex(pages.length);
    setStep('add');
  }

  function reviewNewPages(uris: string[]): void {
    addPages(uris);
    showReview();
  }

  function retakePage([uri]: string[]): void {
    if (page && uri) replacePhoto(page.id, uri);
    showReview();
  }

  if (step === 'add' || !page) {
    return (
      <PhotoStep
        title={`Scan page ${Math.min(pages.length + 1, MAX_SCAN_PAGES)}`}
        maxPhotoCount={Math.max(0, MAX_SCAN_PAGES - pages.length)}
        onCameraPhoto={(uri) => addPages([uri])}
        onGalleryPhotos={reviewNewPages}
        onClose={page ? showReview : navigation.goBack}
      />
    );
  }
  if (step === 'retake') {
    return (
      <PhotoStep
        title={`Retake page ${pageIndex + 1}`}
        maxPhotoCount={1}
        onCameraPhoto={(uri) => retakePage([uri])}
        onGalleryPhotos={retakePage}
        onClose={showReview}
      />
    );
  }
  return (
    <ReviewStep
      page={page}
      pageIndex={pageIndex}
      onSelectPage={setSelectedIndex}
      onAddPage={showPhotoStep}
      onRetake={() => setStep('retake')}
      onBack={navigation.goBack}
      footer={
        <ReviewFooter
          pageIndex={pageIndex}
          remainingLength={route.params.remainingLength}
          onSelectPage={setSelectedIndex}
          onAdd={(scannedText) => navigation.popTo('Editor', { scannedText }, { merge: true })}
        />
      }
    />
  );
}
