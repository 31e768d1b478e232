import { isMonitoringRole } from '@prumo/domain/access';
import { haveLabelsExpired, isAboutAction, isAboutBill } from '@prumo/domain/notifications';
import { CommonActions, StackActions } from '@react-navigation/native';

/** Builds the navigation action that opens a notification's subject while its `store` is active. */
export default function buildSubjectAction(subject, { store, isOwnRun, now }) {
  const { type, runId, actionId } = subject;
  if (actionId) return CommonActions.navigate('CorrectiveAction', { actionId });
  if (type === 'document_expiry') return CommonActions.navigate('Documents');
  if (isAboutBill(subject)) return StackActions.popTo('Home', { tab: 'finance', view: 'payables' });
  if (type === 'label_expiry') {
    return StackActions.popTo('Home', {
      tab: 'labels',
      view: haveLabelsExpired(subject, now) ? 'expired' : 'expiring',
    });
  }

  const canMonitor = isMonitoringRole(store.role);
  const opensOwnTasks = !canMonitor || type === 'task_due' || (type === 'task_late' && isOwnRun);
  if (runId) return CommonActions.navigate(opensOwnTasks ? 'ChecklistRun' : 'RunDetail', { runId });
  if (opensOwnTasks) return StackActions.popTo('Home', canMonitor ? { tab: 'today', view: 'tasks' } : { tab: 'tasks' });
  return type === 'out_of_range' || isAboutAction(subject)
    ? CommonActions.navigate('CorrectiveActions', { storeId: store.id })
    : CommonActions.navigate('StoreRuns', { storeId: store.id, storeName: store.name });
}
