import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import CameraGate from '../../../components/CameraGate';
import Fill from '../../../components/Fill';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useFormatters from '../../../hooks/useFormatters';
import useIsVisible from '../../../hooks/useIsVisible';
import { SIZES, useTheme } from '../../../theme';
import ScannedContainer from './ScannedContainer';
import useScan from './useScan';

/** Shows the container whose QR code the camera sees. Once that is marked, the next code takes its place. */
export default function LabelScannerScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useAdapters();
  const activeStore = useActiveStore();
  const isVisible = useIsVisible();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { formatError } = useFormatters();
  const { scan, container, store, outcome, isMissing, error, readCode, markScanned, clearScan } = useScan();

  function renderResult() {
    if (container) {
      return (
        <ScannedContainer
          key={scan.text}
          container={container}
          store={store}
          outcome={outcome}
          onMark={markScanned}
          onClose={clearScan}
        />
      );
    }
    if (!scan) return <Banner variant="info" icon="qrcode-scan" message={t('labels.scanner.hint')} />;
    if (!scan.labelId) return <Banner message={t('labels.scanner.unknownCode')} />;
    if (isMissing)
      return <Banner message={`${t('labels.detail.notFoundTitle')}. ${t('labels.detail.notFoundMessage')}`} />;
    if (!error) return <Banner variant="info" message={t('common.loading')} />;
    if (error.code === 'forbidden') return <Banner icon="lock-outline" message={t('common.noAccess')} />;
    return <Banner message={error.code === 'network' ? t('labels.scanner.notOnPhone') : formatError(error)} />;
  }

  // The shadow's spread dims the whole picture around the reticle.
  const reticleColors = { borderColor: colors.paper, boxShadow: `0 0 0 1000px ${colors.backdrop}` };
  const torchAction = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-off',
    label: t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };

  return (
    <Screen title={t('labels.scanner.title')} subtitle={activeStore.name} headerActions={[torchAction]}>
      <Fill style={styles.content}>
        <CameraGate explanation={t('labels.scanner.cameraExplanation')}>
          {(onError) => (
            <>
              <Fill style={[styles.frame, { backgroundColor: colors.ink }]}>
                {isVisible && (
                  <camera.Viewfinder
                    style={StyleSheet.absoluteFill}
                    isTorchOn={isTorchOn}
                    onQrCode={readCode}
                    onError={onError}
                  />
                )}
                <View style={[styles.reticle, reticleColors]} />
              </Fill>
              {renderResult()}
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
