import { isRunOutstanding, isWithinCarryOver } from '@prumo/domain/checklists';
import { listRunEntries } from '@prumo/domain/monitoring';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import CardList from '../../../../components/CardList';
import Screen from '../../../../components/Screen';
import SyncBanners from '../../../../components/SyncBanners';
import useActiveStore from '../../../../hooks/useActiveStore';
import useFormatters from '../../../../hooks/useFormatters';
import useNow from '../../../../hooks/useNow';
import { shareRunReport } from '../../../../state/monitoring/reportThunks';
import useSectionTitles from '../../useSectionTitles';
import RunChangeButtons from '../changes/RunChangeButtons';
import ReportProgress from '../report/ReportProgress';
import useReportSharing from '../report/useReportSharing';
import ScoreCard from '../scores/ScoreCard';
import AnswerCard from './AnswerCard';
import RunAttributes from './RunAttributes';
import RunMapPreview from './RunMapPreview';
import UnansweredCard from './UnansweredCard';
import useRunDetails from './useRunDetails';

/** A manager can take over a scheduled run that is still open. ChecklistRun works in the active store only. */
function canAnswerRun(run, activeStore, now) {
  return (
    Boolean(run?.scheduleId) && run.storeId === activeStore?.id && isRunOutstanding(run) && isWithinCarryOver(run, now)
  );
}

export default function RunDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const activeStore = useActiveStore();
  const now = useNow();
  const { run, list } = useRunDetails(route.params);
  const [shareReport, progress] = useReportSharing(shareRunReport);
  const insertSectionTitles = useSectionTitles();
  const entries = run ? listRunEntries(run) : [];

  return (
    <Screen
      title={run?.name ?? t('evidence.title')}
      subtitle={run && `${formatDate(run.date)} · ${run.storeName}`}
      headerActions={
        run ? [{ icon: 'share-variant-outline', label: t('common.share'), onPress: () => shareReport(run) }] : []
      }
      mainAction={
        canAnswerRun(run, activeStore, now) && (
          <Button
            label={t('evidence.answerRun')}
            onPress={() => navigation.navigate('ChecklistRun', { runId: run.id, newRun: run })}
          />
        )
      }
    >
      <SyncBanners />
      <CardList
        list={list}
        items={insertSectionTitles(entries, (entry) => entry.task)}
        header={
          run && (
            <>
              <RunAttributes run={run} />
              <RunChangeButtons run={run} />
              <ScoreCard run={run} />
              <RunMapPreview run={run} answers={entries.flatMap((entry) => entry.answer ?? [])} />
            </>
          )
        }
        renderItem={({ kind, task, answer }) =>
          answer ? <AnswerCard run={run} answer={answer} kind={kind} /> : <UnansweredCard task={task} />
        }
      />
      <ReportProgress progress={progress} />
    </Screen>
  );
}
