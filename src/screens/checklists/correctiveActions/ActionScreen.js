import { isMonitoringRole } from '@prumo/domain/access';
import { listActionSteps } from '@prumo/domain/correctiveActions';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import LoadingState from '../../../components/LoadingState';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SyncBanners from '../../../components/SyncBanners';
import useList, { LIVE_POLLING } from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import useSessionServices from '../../../hooks/useSessionServices';
import { getActionSource } from '../../../state/correctiveActions/sources';
import { selectRecord } from '../../../state/records/selectors';
import { selectStore } from '../../../state/scope/selectors';
import { getActionColor } from './ActionBadges';
import ActionSummary from './ActionSummary';
import ActionTimeline from './ActionTimeline';

const STEP_ICONS = {
  assign: 'account-arrow-right-outline',
  reassign: 'account-edit-outline',
  comment: 'comment-outline',
  report: 'check',
  close: 'check-all',
};

/** Route parameter: `actionId`. */
export default function ActionScreen({ navigation, route }) {
  const { actionId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const { userId } = useSessionServices();
  const syncedAction = useSelector((state) => selectRecord(state, 'correctiveAction', actionId));
  const cachedList = useList(syncedAction ? null : getActionSource(actionId), LIVE_POLLING);
  const action = syncedAction ?? cachedList.document;
  const role = useSelector((state) => selectStore(state, action?.storeId)?.role);

  if (!action) {
    return (
      <Screen title={t('actions.detailTitle')}>
        <LoadingState error={cachedList.error} onRetry={cachedList.refresh} />
      </Screen>
    );
  }

  function getButtonProps(step) {
    const routeName = ['assign', 'reassign'].includes(step) ? 'AssignAction' : 'ActionNote';
    const onPress = () => navigation.navigate(routeName, { action, step });
    return { icon: STEP_ICONS[step], label: t(`actions.steps.${step}.label`), onPress };
  }

  const [mainStep, ...otherSteps] = listActionSteps(action, { userId, role });
  return (
    <Screen
      title={t('actions.detailTitle')}
      subtitle={action.storeName}
      mainAction={mainStep && <Button {...getButtonProps(mainStep)} />}
    >
      <SyncBanners />
      <ScrollContent>
        <Card stripe={getActionColor(action, now)}>
          <ActionSummary action={action} now={now} />
        </Card>
        {otherSteps.length > 0 && (
          <Row isWrapped>
            {otherSteps.map((step) => (
              <Button key={step} variant="secondary" isCompact style={styles.step} {...getButtonProps(step)} />
            ))}
          </Row>
        )}
        <ActionTimeline action={action} canOpenRuns={isMonitoringRole(role)} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
});
