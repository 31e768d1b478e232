import { reportUnexpectedError } from '../../utils/AppError';
import createPushSync from './createPushSync';
import { tapCleared } from './slice';
import subscribeToInputs from './subscribeToInputs';
import { loadAccount, requestSubject } from './thunks';

const RECONCILE_DELAY_MS = 500;

/** Builds the device's one user of PushGateway. It reconciles notifications for all accounts and routes their taps. */
export default function createNotifier(services, deviceStore) {
  const { adapters, i18n, sessions } = services;
  const { appState, backgroundTask, clock, crashReporter, pushGateway } = adapters;
  const syncPushes = createPushSync(services);
  let unsubscribers = [];
  let reconcileTimer = null;
  let lastReconciliation = Promise.resolve();
  let isPermissionDenied = false;
  let isStopped = false;

  async function reconcilePushes() {
    const accountSessions = deviceStore.getState().accounts.map(({ userId }) => sessions.get(userId));
    // An account has no session while it signs in again. The end of the sign-in requests another reconciliation.
    if (isStopped || accountSessions.includes(undefined)) return;
    try {
      await syncPushes(await Promise.all(accountSessions.map(({ reduxStore }) => reduxStore.dispatch(loadAccount()))));
    } catch (error) {
      // iOS can reject to schedule without the permission. The next change of an input retries in either case.
      if (!isPermissionDenied) reportUnexpectedError(adapters, error);
    }
  }

  /** Starts the requested reconciliation without its delay, and resolves when none is running. */
  function flushChanges() {
    if (reconcileTimer !== null) {
      clock.clearTimeout(reconcileTimer);
      reconcileTimer = null;
      lastReconciliation = lastReconciliation.then(reconcilePushes);
    }
    return lastReconciliation;
  }

  function requestReconciliation() {
    if (!isStopped) reconcileTimer ??= clock.setTimeout(flushChanges, RECONCILE_DELAY_MS);
  }

  function clearTaps() {
    sessions.forEach(({ reduxStore }) => reduxStore.dispatch(tapCleared()));
  }

  /** Gives the tap to its recipients, and to the account on screen, which tells the user if it is not one of them. */
  function handleTap(subject) {
    clearTaps();
    for (const userId of new Set([...subject.userIds, deviceStore.getState().activeUserId])) {
      sessions.get(userId)?.reduxStore.dispatch(requestSubject(subject));
    }
  }

  return {
    flushChanges,
    clearTaps,

    start() {
      if (isStopped) return;
      unsubscribers = [
        subscribeToInputs(services, deviceStore, requestReconciliation),
        pushGateway.subscribeToTaps(handleTap),
        // A system setting can change while the app is in the background, where timers do not run.
        appState.subscribe((isForeground) => (isForeground ? requestReconciliation() : flushChanges())),
      ];
      backgroundTask.register().catch(crashReporter.recordError);
    },

    /** Returns the permission, after the system's prompt if it can still show one. Call it in the foreground only. */
    async requestPermission() {
      const permission = await pushGateway.register({ channelName: i18n.t('notifications.channelName') });
      isPermissionDenied = permission !== 'granted';
      requestReconciliation();
      return permission;
    },

    stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      return flushChanges();
    },
  };
}
