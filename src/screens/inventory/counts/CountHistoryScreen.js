import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useList from '../../../hooks/useList';
import { getCountsSource } from '../../../state/inventory/sources';
import CountCardFrame from './CountCardFrame';

/** All counts of the route's `store`, which can be a deleted one. */
export default function CountHistoryScreen({ navigation, route }) {
  const { store } = route.params;
  const { t } = useTranslation();
  const counts = useList(getCountsSource(store.id));

  return (
    <Screen title={t('count.history')} subtitle={store.name}>
      <CardList
        list={counts}
        renderItem={(count) => (
          <CountCardFrame
            count={count}
            store={store}
            onPress={() => navigation.navigate(store.deletedAt ? 'DeletedStoreCount' : 'PastCount', { store, count })}
          >
            <AppText variant="caption">{t('count.lineCount', { count: count.lines.length })}</AppText>
          </CountCardFrame>
        )}
        emptyState={<EmptyState icon="clipboard-list-outline" title={t('count.noCounts')} />}
      />
    </Screen>
  );
}
