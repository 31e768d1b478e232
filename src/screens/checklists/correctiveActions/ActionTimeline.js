import { listActionEvents } from '@prumo/domain/correctiveActions';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import SectionTitle from '../../../components/SectionTitle';
import ActionAlertCard from './ActionAlertCard';
import ActionNoteCard from './ActionNoteCard';

export default function ActionTimeline({ action, canOpenRuns }) {
  const { t } = useTranslation();
  const omittedCount = action.alertCount - action.alerts.length;
  return (
    <>
      <SectionTitle>{t('actions.timeline')}</SectionTitle>
      {listActionEvents(action)
        .reverse()
        .map((event) =>
          event.kind === 'alert' ? (
            <ActionAlertCard key={event.id} alert={event} timezone={action.timezone} canOpenRun={canOpenRuns} />
          ) : (
            <ActionNoteCard key={event.id} event={event} action={action} />
          ),
        )}
      {omittedCount > 0 && <AppText variant="caption">{t('actions.earlierAlerts', { count: omittedCount })}</AppText>}
    </>
  );
}
