import { isManagerRole } from '@prumo/domain/access';
import { canExtendRun, isRunOutstanding, isWithinCarryOver } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import Row from '../../../../components/Row';
import useFeedback from '../../../../hooks/useFeedback';
import useNow from '../../../../hooks/useNow';
import { closeRun } from '../../../../state/checklists/runActions';
import { selectStore } from '../../../../state/scope/selectors';
import CancelRunButton from '../../run/CancelRunButton';

/** What a manager can do about an unfinished `run` other than answer it. */
export default function RunChangeButtons({ run }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const isCurrent = isWithinCarryOver(run, now);
  const role = useSelector((state) => selectStore(state, run.storeId)?.role);
  if (!isManagerRole(role) || !isRunOutstanding(run)) return null;

  async function confirmClosing() {
    const confirmation = {
      title: t('runActions.close.title'),
      message: `${t('runActions.close.explanation')} ${t('runActions.audited')}`,
      confirmLabel: t('common.confirm'),
    };
    if (await requestConfirmation(confirmation)) await dispatch(closeRun(run));
  }

  const openForm = (routeName) => () => navigation.navigate(routeName, { run });
  const renderButton = (action, icon, onPress) => (
    <Button
      variant="secondary"
      isCompact
      icon={icon}
      label={t(`runActions.${action}.label`)}
      onPress={onPress}
      style={styles.button}
    />
  );

  return (
    <Row isWrapped>
      {run.answeredCount === run.taskCount && renderButton('close', 'check-all', confirmClosing)}
      {run.scheduleId &&
        isCurrent &&
        canExtendRun(run, now) &&
        renderButton('extend', 'clock-plus-outline', openForm('ExtendRun'))}
      {run.scheduleId && isCurrent && renderButton('reassign', 'account-switch-outline', openForm('ReassignRun'))}
      {run.scheduleId && renderButton('excuse', 'calendar-remove-outline', openForm('ExcuseRun'))}
      <CancelRunButton run={run} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
