import { FINANCE_READ_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import { matchesSearch } from '@prumo/domain/input';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/fields/SearchField';
import Screen from '../../components/Screen';
import SyncBanners from '../../components/SyncBanners';
import useActiveStore from '../../hooks/useActiveStore';
import { selectMemberships, selectShowsAllStores, selectUser } from '../../state/scope/selectors';
import { chooseStore } from '../../state/scope/thunks';
import ConfirmEmailBanner from '../settings/ConfirmEmailBanner';
import CompanyActions from './CompanyActions';
import NoStoresState from './NoStoresState';
import RowCard from './RowCard';
import UnavailableCompanies from './UnavailableCompanies';
import useOpenStore from './useOpenStore';
import useStoreList from './useStoreList';

const OVERVIEW_ROLES = [...MONITORING_ROLES, ...FINANCE_READ_ROLES];
const SELECTED_ROW_PROPS = { color: 'primary', trailingIcon: 'check', 'aria-selected': true };

export default function StorePickerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const list = useStoreList();
  const user = useSelector(selectUser);
  const memberships = useSelector(selectMemberships);
  const activeStore = useActiveStore();
  const showsAllStores = useSelector(selectShowsAllStores);
  const [query, setQuery] = useState('');
  const hasCompany = memberships.length > 0;
  const noCompanyTitleKey = user.email ? 'stores.picker.welcome' : 'common.noAccess';

  function listCompanyItems(membership) {
    const { companyId, companyName, role } = membership;
    const heading = { id: companyId, sectionTitle: `${companyName} · ${t(`roles.${role}`)}` };
    const stores = list.records.filter(
      (store) => store.companyId === companyId && matchesSearch(`${store.name} ${companyName}`, query),
    );
    if (query) return stores.length > 0 ? [heading, ...stores] : [];
    if (stores.length === 0) return [heading, { id: membership.id, membership }];

    const hasOverview = OVERVIEW_ROLES.includes(role) && stores.length > 1;
    const overviewItem = hasOverview && { id: membership.id, stores };
    const creationItem = role === 'owner' && { id: `${companyId}/new`, newStore: { companyId, companyName } };
    return [heading, overviewItem, ...stores, creationItem].filter(Boolean);
  }

  // Finance shows all stores of the active store's company. The other tabs, except Today, show one store.
  async function openAllStores(stores) {
    const [homeRoute] = navigation.getState().routes;
    if (!stores.includes(activeStore)) await dispatch(chooseStore(stores[0].id));
    await dispatch(chooseStore(null));
    navigation.popTo('Home', { tab: homeRoute.params?.tab === 'finance' ? 'finance' : 'today' });
  }

  function renderItem(item) {
    if (item.membership) return <NoStoresState membership={item.membership} />;
    if (item.newStore) {
      return (
        <RowCard
          icon="plus"
          title={t('stores.create')}
          onPress={() => navigation.navigate('CreateStore', item.newStore)}
        />
      );
    }
    if (item.stores) {
      return (
        <RowCard
          icon="view-dashboard-outline"
          title={t('common.allStores')}
          subtitle={t('stores.picker.allStoresHint', { storeCount: item.stores.length })}
          {...(showsAllStores && item.stores.includes(activeStore) && SELECTED_ROW_PROPS)}
          onPress={() => openAllStores(item.stores)}
        />
      );
    }
    const isActive = item.id === activeStore?.id;
    return (
      <RowCard
        icon="storefront-outline"
        title={item.name}
        subtitle={isActive ? t('stores.picker.activeStore') : undefined}
        {...(isActive && SELECTED_ROW_PROPS)}
        onPress={() => openStore(item.id)}
      />
    );
  }

  return (
    <Screen
      title={t(hasCompany ? 'stores.picker.title' : noCompanyTitleKey)}
      subtitle={user.name}
      headerActions={[
        {
          icon: 'account-switch-outline',
          label: t('auth.accounts.title'),
          onPress: () => navigation.navigate('AccountSwitcher'),
        },
        { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
      ]}
    >
      {!activeStore && <SyncBanners />}
      {!activeStore && <ConfirmEmailBanner />}
      <CardList
        list={list}
        items={memberships.flatMap(listCompanyItems)}
        renderItem={renderItem}
        isSingleColumn={list.records.length === 0}
        header={
          <>
            <UnavailableCompanies />
            {list.records.length > 1 && (
              <SearchField placeholder={t('stores.search')} value={query} onChange={setQuery} />
            )}
          </>
        }
        emptyState={
          hasCompany ? (
            <EmptyState icon="magnify" title={t('common.noResults')} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t(user.email ? 'stores.picker.startTitle' : 'stores.picker.accessEndedTitle')}
              message={t(user.email ? 'stores.picker.startMessage' : 'stores.picker.accessEndedMessage')}
            />
          )
        }
        footer={user.email && <CompanyActions hasCompany={hasCompany} />}
      />
    </Screen>
  );
}
