import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import UnsentBadge from '../../../components/UnsentBadge';
import useFeedback from '../../../hooks/useFeedback';
import { deleteTemplate, selectQueuedScheduleIds } from '../../../state/checklists/planningThunks';
import { SIZES } from '../../../theme';

/** `schedules` are the active store's, with this phone's unsent changes. */
export default function TemplateCard({ template, schedules, onEdit, onDuplicate }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const dispatch = useDispatch();
  // While schedule changes are unsent, the server's isScheduled may be outdated.
  const hasUnsentSchedules = useSelector((state) => selectQueuedScheduleIds(state).length > 0);
  const isScheduled =
    (template.isScheduled && !hasUnsentSchedules) ||
    schedules.some(({ active, templateId }) => active && templateId === template.id);
  const { name, isEditable } = template;
  const details = [
    t('templates.taskCount', { count: template.tasks.length }),
    isScheduled && t('templates.scheduled'),
    template.allowUnscheduled && t('templates.onDemand'),
  ];

  async function confirmDelete() {
    if (isScheduled) return showToast(t('errors.template_in_use'), 'warning');
    const question = {
      title: t('templates.deleteTitle', { name }),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(question)) await dispatch(deleteTemplate(template));
  }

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
      <IconButton icon="content-copy" label={t('templates.duplicate', { name })} onPress={onDuplicate} />
      {isEditable && (
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={t('templates.delete', { name })}
          onPress={confirmDelete}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 4 },
  content: { flex: 1, gap: 4, padding: SIZES.gutter, paddingRight: 0 },
});
