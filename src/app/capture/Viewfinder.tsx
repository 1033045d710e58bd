import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { LightStatusBar } from '../../components/ui/LightStatusBar';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { ThemeProvider } from '../../components/ui/ThemeProvider';
import { DARK_COLORS } from '../../constants/colors';
import { CARD_PADDING, GAP, GUTTER, RADII } from '../../constants/layout';
import { MAX_SCAN_PAGES } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { playLightHaptic } from '../../services/haptics';
import { useScanStore } from '../../state/scan';
import { ShutterBar } from './ShutterBar';

interface ViewfinderProps {
  title: string;
  isFull: boolean;
  notice: ReactNode;
  onPhoto: (uri: string) => void;
  onStartFailure: () => void;
  onOpenGallery: () => void;
  onClose: () => void;
}

export function Viewfinder({
  title,
  isFull,
  notice,
  onPhoto,
  onStartFailure,
  onOpenGallery,
  onClose,
}: ViewfinderProps): ReactElement {
  const pageCount = useScanStore((scan) => scan.pages.length);
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useAsyncAction(async () => {
    playLightHaptic();
    const picture = await cameraRef.current?.takePictureAsync();
    if (picture) onPhoto(picture.uri);
  });

  return (
    <ThemeProvider appearance="dark">
      <View style={styles.screen}>
        <LightStatusBar />
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onStartFailure}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.topBar}>
          <Header
            title={title}
            onBack={onClose}
            trailing={
              <IconButton
                icon={isTorchOn ? 'zap' : 'zap-off'}
                label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            }
          />
        </View>
        <View style={styles.pageFrame}>
          {notice}
          {capture.error !== undefined && (
            <Notice message="We could not take the photo. Please try again." />
          )}
          <Text aria-live="polite" variant="caption" align="center" style={styles.hint}>
            {isFull
              ? `A scan holds ${MAX_SCAN_PAGES} pages. Tap Done.`
              : 'Fit the whole page in the frame'}
          </Text>
        </View>
        <ShutterBar
          canTakePhoto={isReady && !isFull && !capture.isRunning}
          pageCount={pageCount}
          onTakePhoto={capture.run}
          onOpenGallery={onOpenGallery}
          onDone={onClose}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.black },
  topBar: { paddingBottom: 8, backgroundColor: DARK_COLORS.cameraScrim },
  pageFrame: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: GAP,
    margin: GUTTER,
    padding: GAP,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
    borderColor: DARK_COLORS.onGradient,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: DARK_COLORS.cameraScrim,
  },
});
