import { isMonitoringRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { selectMemberships } from '../../../state/scope/selectors';

/** Opens the chart `routeName` for the store, template and date of `run`. Renders nothing for staff. */
export default function TrendButton({ run, label, routeName, parameters }) {
  const navigation = useNavigation();
  const membership = useSelector(selectMemberships).find(({ companyId }) => companyId === run.companyId);
  if (!isMonitoringRole(membership?.role)) return null;

  const { storeId, storeName, timezone, templateId, date } = run;
  return (
    <Button
      variant="text"
      isCompact
      icon="chart-line"
      label={label}
      onPress={() => navigation.navigate(routeName, { storeId, storeName, timezone, templateId, date, ...parameters })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: -12, paddingHorizontal: 0 },
});
