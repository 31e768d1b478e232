import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import useActiveStore from '../../hooks/useActiveStore';

/** Shown in place of a detail screen whose record is not in `list`: still loading, or deleted by a colleague. */
export default function MissingRecordScreen({ title, list }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  return (
    <Screen title={title} subtitle={store.name}>
      {list.hasData ? (
        <EmptyState icon="file-remove-outline" title={t('errors.not_found')} />
      ) : (
        <LoadingState error={list.error} onRetry={list.refresh} />
      )}
    </Screen>
  );
}
