import { MINUTE_MS } from '@prumo/domain/time';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import useActiveStore from '../../hooks/useActiveStore';
import useFeedback from '../../hooks/useFeedback';
import useFormatters from '../../hooks/useFormatters';
import useRuntime from '../../hooks/useRuntime';
import useSessionServices from '../../hooks/useSessionServices';
import { selectIsOwnRun } from '../../state/checklists/selectors';
import { selectPendingTap, tapCleared } from '../../state/notifications/slice';
import { markSubjectRead } from '../../state/notifications/thunks';
import { selectStore } from '../../state/scope/selectors';
import { visitStore } from '../../state/scope/thunks';
import AppError, { reportUnexpectedError } from '../../utils/AppError';
import buildSubjectAction from './buildSubjectAction';

// A recipient who unlocks later than this is no longer acting on the tap.
const TAP_TIMEOUT_MS = 5 * MINUTE_MS;

/** Asks for the permission once the account has a store, and opens the subject of its pending tap. */
export default function NotificationHandler() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { formatError } = useFormatters();
  const { adapters, correctedClock, deviceStore, notifier } = useRuntime();
  const { userId } = useSessionServices();
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const pendingTap = useSelector(selectPendingTap);
  const activeStoreId = useActiveStore()?.id;
  const hasStore = activeStoreId !== undefined;

  useEffect(() => {
    if (hasStore) notifier.requestPermission().catch(adapters.crashReporter.recordError);
  }, [adapters, hasStore, notifier]);

  function showRecipient({ userIds }) {
    const recipient = deviceStore.getState().accounts.find((account) => userIds.includes(account.userId));
    if (recipient) showToast(t('notifications.forOtherAccount', { name: recipient.name }), 'warning');
    dispatch(tapCleared());
  }

  /** Leaves the tap pending for the render in `store`, unless a form with unsaved input rejects to close. */
  async function switchStore(store) {
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    if (navigation.canGoBack()) return dispatch(tapCleared());
    await dispatch(visitStore(store.id));
    return showToast(t('stores.switched.toast', { name: store.name }), 'warning');
  }

  async function openSubject(subject) {
    const store = selectStore(getState(), subject.storeId);
    if (!store) throw new AppError('forbidden', `Store ${subject.storeId} is out of scope`);
    if (store.id !== activeStoreId) return switchStore(store);

    notifier.clearTaps();
    const isOwnRun = selectIsOwnRun(getState(), subject.runId);
    navigation.dispatch(buildSubjectAction(subject, { store, isOwnRun, now: correctedClock.now().toISOString() }));
    return dispatch(markSubjectRead(subject));
  }

  function handleError(error) {
    dispatch(tapCleared());
    reportUnexpectedError(adapters, error);
    showToast(formatError(error), 'error');
  }

  const handleTap = useEffectEvent(({ subject, tappedAt }) => {
    if (correctedClock.now() - Date.parse(tappedAt) > TAP_TIMEOUT_MS) dispatch(tapCleared());
    else if (subject.userIds.includes(userId)) openSubject(subject).catch(handleError);
    else showRecipient(subject);
  });
  useEffect(() => {
    if (pendingTap) handleTap(pendingTap);
  }, [pendingTap, activeStoreId]);

  return null;
}
