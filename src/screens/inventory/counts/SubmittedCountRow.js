import { parseCountedQuantity } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import useFormatters from '../../../hooks/useFormatters';
import { selectDraftText } from '../../../state/inventory/counts';
import CountRowFrame from './CountRowFrame';

/** Shows the submitted quantity, and what this user typed when that differs. */
export default function SubmittedCountRow({ product, savedQty, draftSource }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const draftText = useSelector((state) => selectDraftText(state, draftSource, product.id));
  const hasOwnFigure = Boolean(draftText) && parseCountedQuantity(draftText) !== savedQty;
  const isCounted = savedQty !== null;

  return (
    <CountRowFrame
      product={product}
      qty={savedQty}
      hint={hasOwnFigure && t('count.ownFigure', { quantity: draftText, unit: product.unit })}
    >
      <AppText variant={isCounted ? 'heading' : 'caption'} style={styles.quantity}>
        {isCounted ? `${formatNumber(savedQty)} ${product.unit}` : t('count.notCounted')}
      </AppText>
    </CountRowFrame>
  );
}

const styles = StyleSheet.create({
  quantity: { maxWidth: '44%', textAlign: 'right' },
});
