import { useTranslation } from 'react-i18next';
import useAdapters from '../hooks/useAdapters';
import useFormatters from '../hooks/useFormatters';
import AppText from './AppText';

/** Says that a refresh failed, and how old the data on screen is. */
export default function SavedDataNotice({ fetchedAt }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { formatDateTime } = useFormatters();
  return (
    <AppText variant="caption" isCentered>
      {t('common.showingSavedData', { time: formatDateTime(fetchedAt, system.getTimezone()) })}
    </AppText>
  );
}
