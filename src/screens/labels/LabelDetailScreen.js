import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useActiveStore from '../../hooks/useActiveStore';
import useList from '../../hooks/useList';
import { selectCachedLabel } from '../../state/labels/slice';
import { getLabelSource } from '../../state/labels/sources';
import { selectStore } from '../../state/scope/selectors';
import LabelDetail from './LabelDetail';

/** Finds the label `labelId` on the phone or else on the server. A scanned label can belong to another store. */
export default function LabelDetailScreen({ route }) {
  const { t } = useTranslation();
  const { labelId, isScanned } = route.params;
  const activeStore = useActiveStore();
  const cachedLabel = useSelector((state) => selectCachedLabel(state, activeStore.id, labelId));
  const { document: fetchedLabel, error, refresh } = useList(cachedLabel ? null : getLabelSource(labelId));
  const label = cachedLabel ?? fetchedLabel;
  const store = useSelector((state) => selectStore(state, label?.storeId));

  if (store) return <LabelDetail label={label} store={store} isScanned={isScanned} />;
  return (
    <Screen title={t('labels.detail.title')} subtitle={activeStore.name}>
      <ScrollContent>
        {label || error?.code === 'not_found' ? (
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
