import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import QrScannerScreen from '../../../components/QrScannerScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useIsVisible from '../../../hooks/useIsVisible';
import ScannedContainer from './ScannedContainer';
import useScan from './useScan';

/** Shows the container whose QR code the camera sees. Once that is marked, the next code takes its place. */
export default function LabelScannerScreen() {
  const { t } = useTranslation();
  const activeStore = useActiveStore();
  const isVisible = useIsVisible();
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
    return <Banner message={error.code === 'network' ? t('labels.scanner.notOnDevice') : formatError(error)} />;
  }

  return (
    <QrScannerScreen
      title={t('labels.scanner.title')}
      subtitle={activeStore.name}
      cameraExplanation={t('labels.scanner.cameraExplanation')}
      isActive={isVisible}
      onScan={readCode}
    >
      {renderResult()}
    </QrScannerScreen>
  );
}
