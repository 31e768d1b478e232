import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Touchable from '../../../../components/Touchable';
import Evidence from '../../../../forms/Evidence';
import useFormatters from '../../../../hooks/useFormatters';
import AlertStatus from './AlertStatus';

export default function AlertCard({ alert }) {
  const navigation = useNavigation();
  const { formatDateTime, formatPersonName } = useFormatters();

  return (
    <Card stripe={alert.resolvedAt ? 'missed' : 'late'}>
      <Touchable onPress={() => navigation.navigate('RunDetail', { runId: alert.runId })} style={styles.answer}>
        <Evidence answer={alert}>
          <AppText variant="caption">{`${alert.storeName} · ${alert.runName}`}</AppText>
          <AppText variant="caption">
            {`${formatPersonName(alert.byUserName)} · ${formatDateTime(alert.answeredAt, alert.timezone)}`}
          </AppText>
        </Evidence>
      </Touchable>
      <AlertStatus answer={alert} resolution={alert} storeName={alert.storeName} timezone={alert.timezone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 8 },
});
