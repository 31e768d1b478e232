import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import useFormatters from '../../../hooks/useFormatters';
import useStoreLabel from '../../../hooks/useStoreLabel';
import AttributeList from '../AttributeList';
import ActionBadges from './ActionBadges';

export default function ActionSummary({ action, now, showsStore = false }) {
  const getStoreLabel = useStoreLabel();
  const { t } = useTranslation();
  const { formatAnswerValue, formatDate, formatDateTime, formatPersonName } = useFormatters();
  const [latestAlert] = action.alerts;
  const valueText = formatAnswerValue(latestAlert.task, latestAlert);
  const value = latestAlert.isReplaced ? t('actions.replacedValue', { value: valueText }) : valueText;
  const attributes = {
    store: showsStore && getStoreLabel(action.storeId, action.storeName),
    time: t('actions.since', { time: formatDateTime(action.openedAt, action.timezone) }),
    person: formatPersonName(action.assigneeName),
    date: action.dueDate && t('actions.due', { date: formatDate(action.dueDate) }),
  };

  return (
    <>
      <AppText variant="heading">{action.title}</AppText>
      <AppText>{t('actions.alertSummary', { count: action.alertCount, value })}</AppText>
      <AttributeList attributes={attributes} />
      <ActionBadges action={action} now={now} />
    </>
  );
}
