import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { SIZES } from '../../../theme';
import formatMediaSize from '../../../utils/formatMediaSize';
import usePrinter from '../printing/usePrinter';

/** Names the printer in use, and links to the printers and the scanner. */
export default function PrinterBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printer } = usePrinter();
  const title = printer?.name ?? t('labels.noPrinter');
  const mediaSize = printer && formatMediaSize(t, printer);

  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={printer ? `${title} · ${mediaSize}` : title}
        onPress={() => navigation.navigate('Printers')}
        style={styles.printerButton}
      >
        <Icon name={printer ? 'printer-outline' : 'printer-off-outline'} color="primary" size={20} />
        <Fill>
          <AppText variant="label" color="primary" numberOfLines={1}>
            {title}
          </AppText>
          {printer && <AppText variant="caption">{mediaSize}</AppText>}
        </Fill>
      </Touchable>
      <Button
        variant="text"
        isCompact
        icon="qrcode-scan"
        label={t('labels.scanner.open')}
        onPress={() => navigation.navigate('LabelScanner')}
        style={styles.scanButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -SIZES.gap / 2, paddingHorizontal: 2 },
  printerButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.touchTarget },
  scanButton: { paddingHorizontal: 0 },
});
