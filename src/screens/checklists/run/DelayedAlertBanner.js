import { isManagerRole } from '@prumo/domain/access';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectIsOnline } from '../../../state/connection/slice';

/** While offline, tells a user who is not a manager that an alert will not reach one. */
export default function DelayedAlertBanner() {
  const { t } = useTranslation();
  const { role } = useActiveStore();
  const isOnline = useSelector(selectIsOnline);
  return isOnline || isManagerRole(role) ? null : <Banner message={t('run.warnManagerInPerson')} />;
}
