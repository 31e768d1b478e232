import { isDeviceOffline } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import { revokeDevice } from '../../../state/members/thunks';
import formatMemberNames from './formatMemberNames';

/** `fetchedAt` is when the server reported `device`. */
export default function DeviceCard({ device, fetchedAt, timezone, onRevoked }) {
  const { members, appVersion, syncedAt, unsentCount, isCurrent, isRevocable, hasMembersOutOfScope } = device;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation, showToast } = useFeedback();
  const { formatDateTime } = useFormatters();
  const model = device.model ?? t('devices.unknownModel');
  const names = formatMemberNames(members);
  // A list that an earlier release cached has no `signedOutMembers`.
  const signedOutNames = formatMemberNames(device.signedOutMembers ?? []);
  const isOffline = isDeviceOffline(device, fetchedAt);

  async function confirmRevocation() {
    const sentences = [
      t('devices.revoke.message', { names }),
      unsentCount > 0 && t('devices.revoke.unsent'),
      hasMembersOutOfScope && t('devices.revoke.kept'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('devices.revoke.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('devices.revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(revokeDevice(device));
    showToast(t('devices.revoke.done'));
    await onRevoked();
  }

  return (
    <Card stripe={isOffline ? 'missed' : 'done'}>
      <Row>
        <Fill>
          <AppText variant="heading">{model}</AppText>
          <AppText>{names}</AppText>
          <AppText variant="caption">
            {syncedAt ? t('devices.syncedAt', { time: formatDateTime(syncedAt, timezone) }) : t('devices.neverSynced')}
          </AppText>
          {appVersion && <AppText variant="caption">{t('settings.version', { version: appVersion })}</AppText>}
        </Fill>
        {!isCurrent && isRevocable && (
          <IconButton
            icon="cellphone-remove"
            color="danger"
            label={t('devices.revoke.action', { model })}
            onPress={confirmRevocation}
          />
        )}
      </Row>
      {(isCurrent || isOffline || unsentCount > 0) && (
        <Row isWrapped>
          {isCurrent && <Badge color="done" icon="cellphone" label={t('devices.current')} />}
          {isOffline && <Badge color="missed" icon="cloud-off-outline" label={t('devices.offline')} />}
          {unsentCount > 0 && (
            <Badge color="pending" icon="cloud-upload-outline" label={t('sync.unsent', { count: unsentCount })} />
          )}
        </Row>
      )}
      {signedOutNames !== '' && (
        <AppText variant="caption">{t('devices.signedOutUnsent', { names: signedOutNames })}</AppText>
      )}
    </Card>
  );
}
