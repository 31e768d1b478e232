import { isMonitoringRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import { selectMemberships } from '../../../../state/scope/selectors';

/** Opens the chart of the number `task` in the store of `run`. Renders nothing for staff. */
export default function ReadingsButton({ run, task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useSelector(selectMemberships).find(({ companyId }) => companyId === run.companyId);
  if (!isMonitoringRole(membership?.role)) return null;

  const { storeId, storeName, timezone, templateId } = run;
  const parameters = { storeId, storeName, timezone, templateId, taskDefId: task.id, taskTitle: task.title };
  return (
    <Button
      variant="text"
      isCompact
      icon="chart-line"
      label={t('readings.open')}
      onPress={() => navigation.navigate('Readings', parameters)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: -12, paddingHorizontal: 0 },
});
