import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useFormatters from '../../../hooks/useFormatters';
import { selectUser } from '../../../state/scope/selectors';

/** Says who finished `run` and when, and how many of the user's answers came too late to count. */
export default function FinishBanner({ run }) {
  const { t } = useTranslation();
  const { formatPersonName, formatTime } = useFormatters();
  const userId = useSelector(selectUser).id;
  const extraCount = run.conflictingAnswers.filter((answer) => answer.byUserId === userId).length;
  const finish = { name: formatPersonName(run.finishedByUserName), time: formatTime(run.finishedAt, run.timezone) };
  const sentences = [
    t(run.finishedByUserId === userId ? 'run.locked' : 'run.lockedByColleague', finish),
    extraCount > 0 && t('run.extraAnswers', { count: extraCount }),
  ];
  return <Banner variant="info" icon="lock-outline" message={sentences.filter(Boolean).join(' ')} />;
}
