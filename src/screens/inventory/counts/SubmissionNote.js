import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import useFormatters from '../../../hooks/useFormatters';

export default function SubmissionNote({ count, store }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPersonName } = useFormatters();
  const time = formatDateTime(count.submittedAt, store.timezone);
  return (
    <AppText variant="caption">
      {t('count.submittedBy', { name: formatPersonName(count.submittedByName), time })}
    </AppText>
  );
}
