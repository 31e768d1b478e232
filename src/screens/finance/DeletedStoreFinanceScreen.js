import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import { SIZES } from '../../theme';
import FinanceViews from './FinanceViews';

function DeletedStoreFrame({ toolbar, mainAction, children }) {
  const { t } = useTranslation();
  const { store } = useRoute().params;
  return (
    <Screen title={store.name} subtitle={t('finance.deletedStore.subtitle')} mainAction={mainAction}>
      <View style={styles.toolbar}>{toolbar}</View>
      {children}
    </Screen>
  );
}

/** Lets an owner read the finance of the deleted store in the route parameter `store`, and settle its entries. */
export default function DeletedStoreFinanceScreen({ route }) {
  const store = { ...route.params.store, role: 'owner' };
  return <FinanceViews store={store} selectableStores={[store]} Frame={DeletedStoreFrame} />;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SIZES.gutter, paddingTop: SIZES.gap },
});
