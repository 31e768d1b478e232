import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { isDeviceOffline } from '@prumo/domain/accounts';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import useFormatters from '../../../hooks/useFormatters';
import useList, { LIVE_POLLING } from '../../../hooks/useList';
import { getDevicesSource } from '../../../state/members/sources';
import formatMemberNames from './formatMemberNames';

/** Names each device of `storeId` or of `memberId` that reports unsent items, or has been silent and can hold some. */
export default function UnsentWorkBanner({ storeId, memberId }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { companyId, timezone } = useActiveStore();
  const list = useList(getDevicesSource({ storeId, companyId, memberId }), LIVE_POLLING);

  function describeDevice(device) {
    // A list that an earlier release cached has no `signedOutMembers`.
    const { members, signedOutMembers = [], unsentCount, syncedAt } = device;
    const model = device.model ?? t('devices.unknownModel');
    const names = formatMemberNames([...members, ...signedOutMembers]);
    if (unsentCount > 0) return t('devices.hasUnsent', { model, names, count: unsentCount });
    const canHoldWork = members.some(({ role }) => CHECKLIST_ROLES.includes(role));
    if (!canHoldWork || !syncedAt || !isDeviceOffline(device, list.fetchedAt)) return null;
    return t('devices.isSilent', { model, names, time: formatDateTime(syncedAt, timezone) });
  }

  const devices = [...list.records].sort((left, right) => (right.unsentCount ?? 0) - (left.unsentCount ?? 0));
  const lines = devices.map(describeDevice).filter(Boolean);
  return lines.length > 0 && <Banner variant="error" icon="cellphone-off" message={lines.join('\n\n')} />;
}
