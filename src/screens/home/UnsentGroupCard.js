import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import useAdapters from '../../hooks/useAdapters';
import useFeedback from '../../hooks/useFeedback';
import useFormatters from '../../hooks/useFormatters';
import { discardItem, resendItems } from '../../state/queue/thunks';
import { selectStore } from '../../state/scope/selectors';

// In order of precedence: a group shows the first status that one of its items has.
const STATUS_STYLES = {
  failed: { color: 'late', icon: 'cloud-alert' },
  sending: { color: 'done', icon: 'cloud-upload-outline' },
  delayed: { color: 'pending', icon: 'timer-sand' },
  held: { color: 'pending', icon: 'crosshairs' },
  waiting: { color: 'pending', icon: 'clock-outline' },
};

/** The queue `items` of one record or run. */
export default function UnsentGroupCard({ items }) {
  const { t } = useTranslation();
  const { formatDateTime, formatError } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const { system } = useAdapters();
  const dispatch = useDispatch();
  const { summary, storeId, createdAt } = items.at(-1);
  const store = useSelector((state) => selectStore(state, storeId));

  const status = Object.keys(STATUS_STYLES).find((name) => items.some((item) => item.status === name));
  const failedItems = items.filter((item) => item.status === 'failed');
  const errors = items.filter((item) => item.status === status && item.error).map((item) => item.error);
  // The message of a network error asks the user to try again, which the queue does by itself.
  const reasons = new Set(errors.filter((error) => error.code !== 'network').map((error) => formatError(error)));
  const answerCount = items.filter((item) => item.answer).length;
  const photoCount = items.filter((item) => item.answer?.photoKey).length;
  const details = [
    summary.name && t(summary.labelKey),
    store?.name !== summary.name && store?.name,
    formatDateTime(createdAt, store?.timezone ?? system.getTimezone()),
    answerCount > 0 && t('unsent.answerCount', { count: answerCount }),
    photoCount > 0 && t('unsent.photoCount', { count: photoCount }),
  ];

  async function confirmDiscard() {
    const question = {
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      confirmLabel: t('unsent.discardForever'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(question))) return;
    for (const item of [...failedItems].reverse()) await dispatch(discardItem(item));
  }

  return (
    <Card stripe={STATUS_STYLES[status].color}>
      <AppText variant="heading">{summary.name || t(summary.labelKey)}</AppText>
      <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
      <Badge {...STATUS_STYLES[status]} label={t(`unsent.status.${status}`)} />
      {[...reasons].map((reason) => (
        <AppText key={reason} color={status === 'failed' ? 'danger' : 'secondaryText'}>
          {reason}
        </AppText>
      ))}
      {status === 'failed' && (
        <Row isWrapped>
          <Button
            variant="secondary"
            isCompact
            label={t('unsent.resend')}
            onPress={() => dispatch(resendItems(failedItems))}
          />
          <Button variant="danger" isCompact label={t('common.discard')} onPress={confirmDiscard} />
        </Row>
      )}
    </Card>
  );
}
