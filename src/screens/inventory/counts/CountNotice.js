import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import useFormatters from '../../../hooks/useFormatters';
import { selectRecords } from '../../../state/legacy';
import { selectUnsentGroupIds } from '../../../state/queue/selectors';
import SubmissionNote from './SubmissionNote';

/** Explains the state of `count`, which is undefined until the week has one. */
export default function CountNotice({ count, failedItem, draftSource }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isSubmitted = count?.status === 'submitted';
  const isUnsent = useSelector((state) => selectUnsentGroupIds(state).has(count?.id));
  // An accepted submission empties its draft, so figures that remain lost to a colleague's submission.
  const hasUnusedDraft = useSelector((state) => isSubmitted && selectRecords(state, draftSource).length > 0);

  if (failedItem) return <Banner variant="error" message={formatError(failedItem.error)} />;
  if (!isSubmitted) return <AppText variant="caption">{t('count.instructions')}</AppText>;
  if (isUnsent) return <Banner icon="cloud-upload-outline" message={t('count.unsent')} />;
  return (
    <>
      {hasUnusedDraft && <Banner message={t('errors.count_already_submitted')} />}
      <SubmissionNote count={count} />
    </>
  );
}
