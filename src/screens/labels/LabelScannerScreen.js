import { parseLabelQrCode } from '@prumo/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import CameraGate from '../../components/CameraGate';
import Fill from '../../components/Fill';
import Screen from '../../components/Screen';
import useActiveStore from '../../hooks/useActiveStore';
import useAdapters from '../../hooks/useAdapters';
import useIsVisible from '../../hooks/useIsVisible';
import { SIZES, useTheme } from '../../theme';

/** Opens the label whose QR code the camera sees. Going back from it resumes scanning. */
export default function LabelScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useAdapters();
  const store = useActiveStore();
  const isVisible = useIsVisible();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function openLabel(text) {
    // The camera reports codes on every frame, and a neighbouring label must not replace the one that is opening.
    if (!navigation.isFocused()) return;
    const labelId = parseLabelQrCode(text);
    setIsCodeUnknown(!labelId);
    if (labelId) navigation.navigate('LabelDetail', { labelId, isScanned: true });
  }

  // The shadow's spread dims the whole picture around the reticle.
  const reticleColors = { borderColor: colors.paper, boxShadow: `0 0 0 1000px ${colors.backdrop}` };
  const torchAction = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-off',
    label: t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };

  return (
    <Screen title={t('labels.scanner.title')} subtitle={store.name} headerActions={[torchAction]}>
      <Fill style={styles.content}>
        <CameraGate explanation={t('labels.scanner.cameraExplanation')}>
          {(onError) => (
            <>
              <Fill style={[styles.frame, { backgroundColor: colors.ink }]}>
                {isVisible && (
                  <camera.Viewfinder
                    style={StyleSheet.absoluteFill}
                    isTorchOn={isTorchOn}
                    onQrCode={openLabel}
                    onError={onError}
                  />
                )}
                <View style={[styles.reticle, reticleColors]} />
              </Fill>
              {isCodeUnknown ? (
                <Banner message={t('labels.scanner.unknownCode')} />
              ) : (
                <Banner variant="info" icon="qrcode-scan" message={t('labels.scanner.hint')} />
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
