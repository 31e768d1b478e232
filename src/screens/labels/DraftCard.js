import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import { SIZES } from '../../theme';
import { formatShelfLife } from '../../utils/formatShelfLife';
import CopyStepper from './CopyStepper';

export default function DraftCard({ draft, maxCopyCount, onChangeCopyCount, onOpen }) {
  const { t } = useTranslation();
  const { productName, storageMethod, shelfLifeMinutes, copyCount } = draft;
  const details = [storageMethod && t(`storageMethods.${storageMethod}`), formatShelfLife(t, shelfLifeMinutes)];

  return (
    <Card stripe={copyCount > 0 ? 'done' : 'card'} style={styles.card}>
      <Touchable
        aria-label={productName}
        accessibilityHint={t('labels.editDetails')}
        onPress={onOpen}
        style={styles.text}
      >
        <AppText variant="heading" numberOfLines={2}>
          {productName}
        </AppText>
        <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
      </Touchable>
      <CopyStepper name={productName} value={copyCount} min={0} max={maxCopyCount} onChange={onChangeCopyCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  text: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
});
