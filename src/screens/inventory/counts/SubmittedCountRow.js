import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import useFormatters from '../../../hooks/useFormatters';
import CountRowFrame from './CountRowFrame';

/** Shows the submitted `line` of `product` in the unit that it was counted in, and the `otherLines` that differ. */
export default function SubmittedCountRow({ product, line, otherLines, isLow = false }) {
  const { t } = useTranslation();
  const { formatReading } = useFormatters();

  return (
    <CountRowFrame product={product} qty={line?.qty ?? null} isLow={isLow} line={line} otherLines={otherLines}>
      <AppText variant={line ? 'heading' : 'caption'} style={styles.quantity}>
        {line ? formatReading(line.qty, line.unit) : t('count.notCounted')}
      </AppText>
    </CountRowFrame>
  );
}

const styles = StyleSheet.create({
  quantity: { maxWidth: '44%', textAlign: 'right' },
});
