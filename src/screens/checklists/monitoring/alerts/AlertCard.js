import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../../components/Card';
import Touchable from '../../../../components/Touchable';
import Evidence from '../../../../forms/Evidence';
import useFormatters from '../../../../hooks/useFormatters';
import useStoreLabel from '../../../../hooks/useStoreLabel';
import AttributeList from '../../AttributeList';
import KindBadge from '../KindBadge';
import AlertStatus from './AlertStatus';

export default function AlertCard({ alert, showsStore = false }) {
  const getStoreLabel = useStoreLabel();
  const navigation = useNavigation();
  const { formatDateTime, formatPersonName } = useFormatters();
  const attributes = {
    store: showsStore && getStoreLabel(alert.storeId, alert.storeName),
    checklist: alert.runName,
    person: formatPersonName(alert.byUserName),
    time: formatDateTime(alert.answeredAt, alert.timezone),
  };

  return (
    <Card stripe={alert.resolvedAt ? 'missed' : 'late'}>
      <Touchable onPress={() => navigation.navigate('RunDetail', { runId: alert.runId })} style={styles.answer}>
        <Evidence answer={alert}>
          <AttributeList attributes={attributes} />
        </Evidence>
        {alert.isReplaced && <KindBadge kind="replaced" />}
      </Touchable>
      <AlertStatus
        answer={alert}
        isReplaced={alert.isReplaced}
        resolution={alert}
        storeName={alert.storeName}
        timezone={alert.timezone}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 8 },
});
