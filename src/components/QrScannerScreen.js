import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAdapters from '../hooks/useAdapters';
import { SIZES, useTheme } from '../theme';
import CameraGate from './CameraGate';
import Fill from './Fill';
import Screen from './Screen';

/** A screen that calls `onScan(text)` on each camera frame with a QR code. `children` go below the picture. */
export default function QrScannerScreen({ cameraExplanation, isActive, onScan, children, ...screenProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useAdapters();
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The shadow's spread dims the whole picture around the reticle.
  const reticleColors = { borderColor: colors.paper, boxShadow: `0 0 0 1000px ${colors.backdrop}` };
  const torchAction = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-off',
    label: t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };

  return (
    <Screen headerActions={[torchAction]} {...screenProps}>
      <Fill style={styles.content}>
        <CameraGate explanation={cameraExplanation}>
          {(onError) => (
            <>
              <Fill style={[styles.frame, { backgroundColor: colors.ink }]}>
                {isActive && (
                  <camera.Viewfinder
                    style={StyleSheet.absoluteFill}
                    isTorchOn={isTorchOn}
                    onQrCode={onScan}
                    onError={onError}
                  />
                )}
                <View style={[styles.reticle, reticleColors]} />
              </Fill>
              {children}
            </>
          )}
        </CameraGate>
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SIZES.gap, padding: SIZES.gutter },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: SIZES.cardRadius },
  reticle: { height: '70%', maxHeight: 200, aspectRatio: 1, borderWidth: 3, borderRadius: SIZES.cardRadius },
});
