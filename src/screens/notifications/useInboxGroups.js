import { listInboxGroups } from '@prumo/domain/notifications';
import { MINUTE_MS } from '@prumo/domain/time';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import useNow from '../../hooks/useNow';
import { selectAccount, selectAccountInputs } from '../../state/notifications/selectors';

const selectAccountWithInputs = (state) => ({ account: selectAccount(state), inputs: selectAccountInputs(state) });
const haveSameInputs = (left, right) => shallowEqual(left.inputs, right.inputs);

/** Returns the groups of the inbox, or null until its records have been read. */
export default function useInboxGroups() {
  const { account } = useSelector(selectAccountWithInputs, haveSameInputs);
  const minuteIndex = Math.floor(Date.parse(useNow()) / MINUTE_MS);
  return useMemo(
    () => account && listInboxGroups(account, new Date(minuteIndex * MINUTE_MS).toISOString()),
    [account, minuteIndex],
  );
}
