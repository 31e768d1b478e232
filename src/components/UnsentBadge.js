import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectFailedGroupIds, selectUnsentGroupIds } from '../state/queue/slice';
import Badge from './Badge';

/** Shows that the record or run `groupId` has waiting or failed uploads. Renders nothing once they are sent. */
export default function UnsentBadge({ groupId }) {
  const { t } = useTranslation();
  const isUnsent = useSelector((state) => selectUnsentGroupIds(state).has(groupId));
  const hasFailed = useSelector((state) => selectFailedGroupIds(state).has(groupId));

  if (hasFailed) return <Badge color="late" icon="cloud-alert" label={t('sync.failedBadge')} />;
  return isUnsent ? <Badge icon="cloud-upload-outline" label={t('sync.unsentBadge')} /> : null;
}
