import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useActiveStore from '../../hooks/useActiveStore';

/** Shown in place of a detail screen whose record is not in `list`: still loading, or deleted by a colleague. */
export default function MissingRecordScreen({ title, deletedMessage, list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  return (
    <Screen title={title} subtitle={store.name}>
      <ScrollContent>
        {list.hasData ? (
          <EmptyState
            icon="file-remove-outline"
            title={deletedMessage}
            actionLabel={t('common.back')}
            onAction={navigation.goBack}
          />
        ) : (
          <LoadingState error={list.error} onRetry={list.refresh} />
        )}
      </ScrollContent>
    </Screen>
  );
}
