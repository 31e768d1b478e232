import { buildCountLines, isBelowMinStock, mapQuantitiesByProductId } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import UnsentBadge from '../../../components/UnsentBadge';
import useWeekLabel from '../useWeekLabel';
import SubmissionNote from './SubmissionNote';

const STATUS_STYLES = {
  notStarted: { color: 'pending', icon: 'clock-outline' },
  draft: { color: 'pending', icon: 'pencil-outline' },
  submitted: { color: 'done', icon: 'check' },
};

export default function CountCard({ week: { weekStart, count, draftRecords, status }, products, onPress }) {
  const { t } = useTranslation();
  const weekLabel = useWeekLabel(weekStart);
  const isSubmitted = status === 'submitted';
  const lines = buildCountLines(products, isSubmitted ? [] : draftRecords, count?.lines ?? []);
  const quantities = mapQuantitiesByProductId(lines);
  const lowStockCount = products.filter((product) => isBelowMinStock(product, quantities.get(product.id))).length;
  const progressText = t('count.progress', { counted: lines.length, count: products.length });

  return (
    <Card stripe={STATUS_STYLES[status].color} onPress={onPress}>
      <AppText variant="heading">{weekLabel}</AppText>
      {isSubmitted && <SubmissionNote count={count} />}
      <ProgressBar label={progressText} total={products.length} segments={[{ value: lines.length, color: 'done' }]} />
      <AppText variant="caption">{progressText}</AppText>
      <Row isWrapped>
        <Badge {...STATUS_STYLES[status]} label={t(`count.status.${status}`)} />
        {lowStockCount > 0 && (
          <Badge color="late" icon="alert" label={t('count.lowStockCount', { itemCount: lowStockCount })} />
        )}
        <UnsentBadge groupId={count?.id} />
      </Row>
    </Card>
  );
}
