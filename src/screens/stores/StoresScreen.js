import { matchesSearch } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/fields/SearchField';
import Screen from '../../components/Screen';
import SyncBanners from '../../components/SyncBanners';
import useActiveStore from '../../hooks/useActiveStore';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import { selectRecord } from '../../state/records/selectors';
import { selectDeletedStores } from '../../state/stores/selectors';
import { buildSection } from '../../utils/listSections';
import DeletedStoreCard from './deleted/DeletedStoreCard';
import RowCard from './RowCard';
import StoreSummaryCard from './StoreSummaryCard';
import useStoreList from './useStoreList';

export default function StoresScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatTaxId } = useFormatters();
  const { companyId, companyName, role } = useActiveStore();
  const isOwner = role === 'owner';
  const now = useNow();
  const list = useStoreList();
  const deletedStores = useSelector((state) => selectDeletedStores(state, companyId));
  const company = useSelector((state) => selectRecord(state, 'company', companyId));
  const [query, setQuery] = useState('');

  const isSearchable = query !== '' || list.records.length + deletedStores.length > 1;
  const isListed = (store) => store.companyId === companyId && matchesSearch(store.name, query);
  const deletedItems = buildSection(t('stores.deleted.title'), deletedStores.filter(isListed));

  function renderStore(store) {
    if (store.deletedAt) return <DeletedStoreCard store={store} />;
    return <StoreSummaryCard store={store} now={now} onPress={() => navigation.navigate('EditStore', { store })} />;
  }

  return (
    <Screen
      title={t('stores.title')}
      subtitle={company?.name ?? companyName}
      mainAction={
        isOwner && (
          <Button
            icon="plus"
            label={t('stores.create')}
            onPress={() => navigation.navigate('CreateStore', { companyId, companyName })}
          />
        )
      }
    >
      <SyncBanners />
      <CardList
        list={list}
        items={[...list.records.filter(isListed), ...deletedItems]}
        renderItem={renderStore}
        header={
          <>
            {isSearchable && <SearchField placeholder={t('stores.search')} value={query} onChange={setQuery} />}
            {company && !query && (
              <RowCard
                icon="domain"
                title={t('stores.company.editTitle')}
                subtitle={`CNPJ ${formatTaxId(company.taxId)}`}
                onPress={() => navigation.navigate('EditCompany', { company })}
              />
            )}
          </>
        }
        emptyState={<EmptyState icon="magnify" title={t('common.noResults')} />}
      />
    </Screen>
  );
}
