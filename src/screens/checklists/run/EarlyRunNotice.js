import { getEarliestAnswerTime } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useEvidenceFormatters from '../../../hooks/useEvidenceFormatters';

/** Names the date and window of a `run` that has not opened. Unless it `isLocked`, the user can start it anyway. */
export default function EarlyRunNotice({ run, isLocked, onStart }) {
  const { t } = useTranslation();
  const { formatLongDate, formatRunWindow, formatTime } = useEvidenceFormatters();
  const navigation = useNavigation();
  const time = formatTime(getEarliestAnswerTime(run), run.timezone);

  return (
    <Screen title={run.name} mainAction={<Button label={t('run.early.goBack')} onPress={navigation.goBack} />}>
      <ScrollContent>
        <EmptyState
          icon={isLocked ? 'lock-clock' : 'clock-fast'}
          title={t('run.early.title', { date: formatLongDate(run.date), window: formatRunWindow(run) })}
          message={t(isLocked ? 'run.early.locked' : 'run.early.warning', { time })}
          actionLabel={t('run.early.start')}
          onAction={isLocked ? null : onStart}
        />
      </ScrollContent>
    </Screen>
  );
}
