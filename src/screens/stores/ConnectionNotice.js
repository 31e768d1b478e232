import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import { selectIsOnline } from '../../state/connection/slice';

/** Warns, while offline, that the screen's action cannot be queued. */
export default function ConnectionNotice() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : <Banner icon="cloud-off-outline" message={t('stores.needsConnection')} />;
}
