import { isManagerRole } from '@prumo/domain/access';
import { sortByExpiryDate } from '@prumo/domain/documents';
import { getLocalDate } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SyncBanners from '../../components/SyncBanners';
import useActiveStore from '../../hooks/useActiveStore';
import useNow from '../../hooks/useNow';
import useStoreRecordList from '../../hooks/useStoreRecordList';
import { getDocumentsSource } from '../../state/documents/sources';
import { selectRecords } from '../../state/records/selectors';
import { selectStore } from '../../state/scope/selectors';
import DocumentCard from './DocumentCard';

/** Lists the documents of the route parameter `storeId`, of a deleted `store`, or else of the active store. */
export default function DocumentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const activeStore = useActiveStore();
  const store = useSelector((state) => selectStore(state, route.params?.storeId)) ?? route.params?.store ?? activeStore;
  const today = getLocalDate(useNow(), store.timezone);
  const canEdit = isManagerRole(store.role);
  const list = useStoreRecordList({
    recordType: 'document',
    syncedRecords: useSelector((state) => selectRecords(state, 'document')),
    source: getDocumentsSource(store.id),
    storeId: store.id,
  });
  const openForm = (document) => navigation.navigate('DocumentForm', { store, document });

  return (
    <Screen
      title={t('documents.title')}
      subtitle={store.name}
      mainAction={canEdit && <Button icon="plus" label={t('documents.add')} onPress={() => openForm()} />}
    >
      <SyncBanners />
      <CardList
        list={list}
        items={sortByExpiryDate(list.records)}
        renderItem={(document) => (
          <DocumentCard
            key={document.id}
            document={document}
            today={today}
            onEdit={canEdit ? () => openForm(document) : null}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-certificate-outline"
            title={t('documents.emptyTitle')}
            message={t(canEdit ? 'documents.emptyMessage' : 'documents.emptyReaderMessage')}
          />
        }
      />
    </Screen>
  );
}
