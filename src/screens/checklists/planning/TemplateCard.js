import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import UnsentBadge from '../../../components/UnsentBadge';
import useFeedback from '../../../hooks/useFeedback';
import { selectIsTemplateScheduled } from '../../../state/checklists/planningSelectors';
import { SIZES, useTheme } from '../../../theme';

export default function TemplateCard({ template, onEdit, onSchedule, onDuplicate, onOpenScores }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useFeedback();
  const isScheduled = useSelector((state) => selectIsTemplateScheduled(state, template));
  const { name, isEditable, allowUnscheduled } = template;
  const details = [
    t('templates.taskCount', { count: template.tasks.length }),
    isScheduled && t('templates.scheduled'),
    allowUnscheduled && t('templates.onDemand'),
  ];

  const renderAction = (action, icon, onPress) => (
    <Button
      variant="text"
      isCompact
      icon={icon}
      label={t(`templates.${action}`)}
      aria-label={`${t(`templates.${action}`)} ${name}`}
      onPress={onPress}
    />
  );

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        onPress={isEditable ? onEdit : () => showToast(t('templates.sharedExplanation'), 'warning')}
        style={styles.content}
      >
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
        {!isScheduled && !allowUnscheduled && (
          <Badge color="pending" icon="calendar-alert" label={t('templates.notScheduled')} />
        )}
        {!isEditable && <Badge icon="lock-outline" label={t('templates.shared')} />}
        <UnsentBadge groupId={template.id} />
      </Touchable>
      <Row gap={0} isWrapped style={[styles.actions, { borderColor: colors.border }]}>
        {renderAction('schedule', 'calendar-clock-outline', onSchedule)}
        {renderAction('duplicate', 'content-copy', onDuplicate)}
        {template.isScored && renderAction('scores', 'chart-line', onOpenScores)}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { flexGrow: 1, gap: 6, padding: SIZES.gutter, paddingBottom: SIZES.gap },
  actions: { borderTopWidth: StyleSheet.hairlineWidth },
});
