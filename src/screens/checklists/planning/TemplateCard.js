import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import UnsentBadge from '../../../components/UnsentBadge';
import useFeedback from '../../../hooks/useFeedback';
import { SIZES } from '../../../theme';
import useIsTemplateScheduled from './useIsTemplateScheduled';

export default function TemplateCard({ template, onEdit, onSchedule, onDuplicate }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isScheduled = useIsTemplateScheduled(template);
  const { name, isEditable } = template;
  const details = [
    t('templates.taskCount', { count: template.tasks.length }),
    isScheduled && t('templates.scheduled'),
    template.allowUnscheduled && t('templates.onDemand'),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        onPress={isEditable ? onEdit : () => showToast(t('templates.sharedExplanation'), 'warning')}
        style={styles.content}
      >
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
        {!isEditable && <Badge icon="lock-outline" label={t('templates.shared')} />}
        <UnsentBadge groupId={template.id} />
      </Touchable>
      <IconButton icon="calendar-clock-outline" label={t('templates.schedule', { name })} onPress={onSchedule} />
      <IconButton icon="content-copy" label={t('templates.duplicate', { name })} onPress={onDuplicate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 4 },
  content: { flex: 1, gap: 4, padding: SIZES.gutter, paddingRight: 0 },
});
