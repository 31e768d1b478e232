import { listInboxGroups } from '@prumo/domain/notifications';
import { MINUTE_MS } from '@prumo/domain/time';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import useNow from '../../hooks/useNow';
import useSessionServices from '../../hooks/useSessionServices';
import { buildAccount, selectNotificationInputs } from '../../state/notifications/selectors';

/** Returns the groups of the inbox, or null until its lists have been read. */
export default function useInboxGroups() {
  const { userId } = useSessionServices();
  const inputs = useSelector(selectNotificationInputs, shallowEqual);
  const minuteIndex = Math.floor(Date.parse(useNow()) / MINUTE_MS);
  return useMemo(
    () => inputs && listInboxGroups(buildAccount(userId, inputs), new Date(minuteIndex * MINUTE_MS).toISOString()),
    [inputs, minuteIndex, userId],
  );
}
