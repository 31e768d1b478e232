import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAdapters from '../hooks/useAdapters';
import useIsVisible from '../hooks/useIsVisible';
import { SIZES, useTheme } from '../theme';
import Banner from './Banner';
import CameraGate from './CameraGate';
import Fill from './Fill';
import Screen from './Screen';

/**
 * A screen that calls `onScan(value)` on each camera frame with a QR code for which `parseCode(text)` returns a value.
 * `textKey` has the texts `hint`, `unknownCode` and `cameraExplanation`.
 */
export default function QrScannerScreen({ textKey, parseCode, onScan, ...screenProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useAdapters();
  const isVisible = useIsVisible();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function handleQrCode(text) {
    const value = parseCode(text);
    setIsCodeUnknown(!value);
    if (value) onScan(value);
  }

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
        <CameraGate explanation={t(`${textKey}.cameraExplanation`)}>
          {(onError) => (
            <>
              <Fill style={[styles.frame, { backgroundColor: colors.ink }]}>
                {isVisible && (
                  <camera.Viewfinder
                    style={StyleSheet.absoluteFill}
                    isTorchOn={isTorchOn}
                    onQrCode={handleQrCode}
                    onError={onError}
                  />
                )}
                <View style={[styles.reticle, reticleColors]} />
              </Fill>
              {isCodeUnknown ? (
                <Banner message={t(`${textKey}.unknownCode`)} />
              ) : (
                <Banner variant="info" icon="qrcode-scan" message={t(`${textKey}.hint`)} />
              )}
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
  reticle: { width: 200, height: 200, borderWidth: 3, borderRadius: SIZES.cardRadius },
});
