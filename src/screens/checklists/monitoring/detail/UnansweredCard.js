import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';

export default function UnansweredCard({ task }) {
  const { t } = useTranslation();
  return (
    <Card stripe="missed">
      <AppText variant="heading">{task.title}</AppText>
      <Badge icon="minus" label={t('evidence.kinds.unanswered')} />
    </Card>
  );
}
