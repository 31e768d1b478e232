import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import useActiveStore from '../../hooks/useActiveStore';
import { SIZES } from '../../theme';
import formatMediaSize from './printers/formatMediaSize';
import usePrinter from './usePrinter';

/** Names the printer in use, and links to the printers and the scanner. */
export default function PrinterBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printer, printerList } = usePrinter(useActiveStore().id);
  const missingLabel = t(printerList.hasData ? 'labels.noPrinter' : 'printers.title');

  return (
    <Row isSpread style={styles.bar}>
      <Button
        variant="text"
        isCompact
        icon={printer ? 'printer-outline' : 'printer-off-outline'}
        label={printer ? `${printer.name} · ${formatMediaSize(t, printer)}` : missingLabel}
        onPress={() => navigation.navigate('Printers')}
        style={[styles.button, styles.printerButton]}
      />
      <Button
        variant="text"
        isCompact
        icon="qrcode-scan"
        label={t('labels.scanner.open')}
        onPress={() => navigation.navigate('LabelScanner')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -SIZES.gap / 2 },
  button: { paddingHorizontal: 2 },
  printerButton: { flexShrink: 1 },
});
