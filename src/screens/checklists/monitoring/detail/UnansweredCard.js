import { useTranslation } from 'react-i18next';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import TaskTitle from '../../../../forms/TaskTitle';

export default function UnansweredCard({ task }) {
  const { t } = useTranslation();
  return (
    <Card stripe="missed">
      <TaskTitle task={task} />
      <Badge icon="minus" label={t('evidence.kinds.unanswered')} />
    </Card>
  );
}
