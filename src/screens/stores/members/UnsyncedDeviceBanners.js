import { isDeviceOffline } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useList, { LIVE_POLLING } from '../../../hooks/useList';
import { getDevicesSource } from '../../../state/members/sources';

/** Names each device of `member` that has not synced for hours, and so can hold unsent work. */
export default function UnsyncedDeviceBanners({ member }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { companyId, timezone } = useActiveStore();
  const list = useList(getDevicesSource({ storeId: member.storeIds?.[0], companyId }), LIVE_POLLING);

  return list.records
    .filter((device) => device.members.some(({ id }) => id === member.id))
    .filter((device) => device.syncedAt && isDeviceOffline(device, list.fetchedAt))
    .map(({ id, model, syncedAt }) => (
      <Banner
        key={id}
        variant="error"
        icon="cellphone-off"
        message={t('members.remove.unsyncedDevice', {
          name: member.name,
          model: model ?? t('devices.unknownModel'),
          time: formatDateTime(syncedAt, timezone),
        })}
      />
    ));
}
