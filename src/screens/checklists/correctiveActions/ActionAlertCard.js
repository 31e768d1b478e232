import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Evidence from '../../../forms/Evidence';
import useFormatters from '../../../hooks/useFormatters';
import AttributeList from '../AttributeList';
import KindBadge from '../monitoring/KindBadge';

export default function ActionAlertCard({ alert, timezone, canOpenRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatPersonName } = useFormatters();
  return (
    <Card>
      <Evidence answer={alert}>
        <AttributeList
          attributes={{ person: formatPersonName(alert.byUserName), time: formatDateTime(alert.answeredAt, timezone) }}
        />
      </Evidence>
      {alert.isReplaced && <KindBadge kind="replaced" />}
      {alert.resolvedAt && <Badge icon="check" label={t('alerts.resolved')} />}
      {canOpenRun && (
        <Button
          variant="text"
          isCompact
          label={t('actions.openRun')}
          onPress={() => navigation.navigate('RunDetail', { runId: alert.runId })}
        />
      )}
    </Card>
  );
}
