import { groupBy } from '@prumo/domain/collections';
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
import { selectAwaitedUserNames } from '../../state/queue/selectors';
import { detachFromPeerOperations, discardFailedOperations, resendOperations } from '../../state/queue/thunks';
import { selectStore } from '../../state/scope/selectors';
import ConflictValues from './ConflictValues';
import useConflicts from './useConflicts';

// In order of precedence: a group shows the first status that one of its operations has.
const STATUS_STYLES = {
  failed: { color: 'late', icon: 'cloud-alert' },
  sending: { color: 'done', icon: 'cloud-upload-outline' },
  delayed: { color: 'pending', icon: 'timer-sand' },
  awaitingSignIn: { color: 'pending', icon: 'account-clock-outline' },
  held: { color: 'pending', icon: 'crosshairs' },
  waiting: { color: 'pending', icon: 'clock-outline' },
};

/** The unsent `operations` of one record or run. */
export default function UnsentGroupCard({ operations }) {
  const { t } = useTranslation();
  const { formatDateTime, formatError } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const { system } = useAdapters();
  const dispatch = useDispatch();
  const { summary, createdAt } = operations.at(-1);
  const store = useSelector((state) => selectStore(state, summary.storeId));
  const failedOperations = operations.filter((operation) => operation.status === 'failed');
  const conflicts = useConflicts(failedOperations);
  const awaitedUserNames = useSelector(selectAwaitedUserNames);
  const awaitedName = operations.map(({ id }) => awaitedUserNames.get(id)).find(Boolean);

  const statuses = operations.map((operation) =>
    awaitedUserNames.has(operation.id) ? 'awaitingSignIn' : operation.status,
  );
  const status = Object.keys(STATUS_STYLES).find((name) => statuses.includes(name));
  const errors = operations.filter((operation) => operation.status === status).flatMap(({ error }) => error ?? []);
  // The message of a network error asks the user to try again, which the queue does by itself.
  const reasons = new Set(errors.filter((error) => error.code !== 'network').map((error) => formatError(error)));
  const operationsByCountKey = groupBy(operations, (operation) => operation.summary.countKey);
  const photoCount = operations.flatMap((operation) => operation.photoKeys).length;
  const details = [
    summary.name && t(summary.labelKey),
    store?.name !== summary.name && store?.name,
    formatDateTime(createdAt, store?.timezone ?? system.getTimezone()),
    ...[...operationsByCountKey].map(([countKey, { length }]) => countKey && t(countKey, { count: length })),
    photoCount > 0 && t('unsent.photoCount', { count: photoCount }),
  ];

  async function confirmDiscard() {
    const confirmation = {
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      confirmLabel: t('unsent.discardForever'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) await dispatch(discardFailedOperations(operations));
  }

  async function confirmSendingAlone() {
    const confirmation = {
      title: t('unsent.sendAloneTitle'),
      message: t('unsent.sendAloneMessage', { name: awaitedName }),
      confirmLabel: t('unsent.sendAloneConfirm'),
    };
    if (await requestConfirmation(confirmation)) await dispatch(detachFromPeerOperations(operations));
  }

  function resendFailedOperations() {
    const rebaseOperation = (operation, index) => ({
      ...operation,
      payload: conflicts[index]?.payload ?? operation.payload,
    });
    return dispatch(resendOperations(failedOperations.map(rebaseOperation)));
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
      {conflicts.map(
        (conflict, index) => conflict && <ConflictValues key={failedOperations[index].id} rows={conflict.rows} />,
      )}
      {status === 'awaitingSignIn' && (
        <>
          <AppText color="secondaryText">{t('unsent.awaitedUser', { name: awaitedName })}</AppText>
          <Row isWrapped>
            <Button variant="secondary" isCompact label={t('unsent.sendAlone')} onPress={confirmSendingAlone} />
          </Row>
        </>
      )}
      {status === 'failed' && (
        <Row isWrapped>
          <Button
            variant="secondary"
            isCompact
            label={t(conflicts.some(Boolean) ? 'unsent.keepMine' : 'unsent.resend')}
            onPress={resendFailedOperations}
          />
          <Button variant="danger" isCompact label={t('common.discard')} onPress={confirmDiscard} />
        </Row>
      )}
    </Card>
  );
}
