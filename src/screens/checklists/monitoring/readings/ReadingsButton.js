import { getReadingUnit } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import TrendButton from '../TrendButton';

/** Opens the chart of the number `task` of `run`, or of its equipment. */
export default function ReadingsButton({ run, task }) {
  const { t } = useTranslation();
  const subject = task.equipmentId
    ? { equipmentId: task.equipmentId, title: task.equipmentName }
    : { taskDefId: task.id, title: task.title };
  const parameters = { ...subject, unit: getReadingUnit({ task }) };
  return <TrendButton run={run} label={t('readings.open')} routeName="Readings" parameters={parameters} />;
}
