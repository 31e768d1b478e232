import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectFailedGroupIds, selectIsGroupUnsent } from '../state/queue/selectors';
import Badge from './Badge';

/** Shows that the record or run `groupId` has waiting or failed uploads. Renders nothing once they are sent. */
export default function UnsentBadge({ groupId, waitingLabel }) {
  const { t } = useTranslation();
  const isUnsent = useSelector((state) => selectIsGroupUnsent(state, groupId));
  const hasFailed = useSelector((state) => selectFailedGroupIds(state).has(groupId));

  if (hasFailed) return <Badge color="late" icon="cloud-alert" label={t('sync.failedBadge')} />;
  return isUnsent ? <Badge icon="cloud-upload-outline" label={waitingLabel ?? t('sync.unsentBadge')} /> : null;
}
