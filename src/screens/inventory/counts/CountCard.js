import { getCountedQuantity, isBelowMinStock, mapByProductId, mergeCountLines } from '@prumo/domain/inventory';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import ProgressBar from '../../../components/ProgressBar';
import UnsentBadge from '../../../components/UnsentBadge';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectCountLines } from '../../../state/inventory/selectors';
import CountCardFrame from './CountCardFrame';

/** A count of the working set, with its progress over `products`. */
export default function CountCard({ count, products, onPress }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const isFocused = useIsFocused();
  // This tab stays mounted under the count screen, and must not merge all lines again for each quantity entered there.
  const countLines = useSelector(
    (state) => selectCountLines(state, count.id),
    (previous, next) => previous === next || !isFocused,
  );
  const { lines, otherLines } = mergeCountLines(countLines);
  const linesByProductId = mapByProductId(lines);
  const getQuantity = (product) => getCountedQuantity(product, linesByProductId.get(product.id));
  const countedCount = products.filter((product) => getQuantity(product) !== null).length;
  const lowStockCount = products.filter((product) => isBelowMinStock(product, getQuantity(product))).length;
  const progressText = t('count.progress', { counted: countedCount, count: products.length });

  return (
    <CountCardFrame
      count={{ ...count, otherLines }}
      store={store}
      onPress={onPress}
      badges={
        <>
          {lowStockCount > 0 && (
            <Badge color="late" icon="alert" label={t('count.lowStockCount', { itemCount: lowStockCount })} />
          )}
          <UnsentBadge groupId={count.id} />
        </>
      }
    >
      <ProgressBar label={progressText} total={products.length} segments={[{ value: countedCount, color: 'done' }]} />
      <AppText variant="caption">{progressText}</AppText>
    </CountCardFrame>
  );
}
