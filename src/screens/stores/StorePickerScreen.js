import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import useList from '../../hooks/useList';
import { selectStores, STORES_SOURCE } from '../../state/scope/selectors';
import { setActiveStore } from '../../state/scope/thunks';

export default function StorePickerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const list = useList(STORES_SOURCE);
  const stores = useSelector(selectStores);

  async function chooseStore(store) {
    await dispatch(setActiveStore(store.id));
    if (navigation.canGoBack()) navigation.goBack();
  }

  return (
    <Screen title={t('home.switchStore')}>
      <CardList
        list={list}
        items={stores}
        renderItem={(store) => (
          <Card>
            <ListRow title={store.name} onPress={() => chooseStore(store)} />
          </Card>
        )}
      />
    </Screen>
  );
}
