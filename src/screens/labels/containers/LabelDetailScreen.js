import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import LoadingState from '../../../components/LoadingState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import LabelDetail from './LabelDetail';
import useLabel from './useLabel';

/** Shows the label of the route parameter `labelId`. The optional `copyNumber` is the container that was scanned. */
export default function LabelDetailScreen({ route }) {
  const { t } = useTranslation();
  const { labelId, copyNumber } = route.params;
  const { label, store, isMissing, error, refresh } = useLabel(labelId);

  if (label) return <LabelDetail label={label} store={store} scannedNumber={copyNumber} />;
  return (
    <Screen title={t('labels.detail.title')}>
      <ScrollContent>
        {isMissing ? (
          <EmptyState
            icon="label-off-outline"
            title={t('labels.detail.notFoundTitle')}
            message={t('labels.detail.notFoundMessage')}
            actionLabel={t('common.retry')}
            onAction={refresh}
          />
        ) : (
          <LoadingState error={error} onRetry={refresh} />
        )}
      </ScrollContent>
    </Screen>
  );
}
