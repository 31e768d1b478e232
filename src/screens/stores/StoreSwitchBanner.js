import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import useActiveStore from '../../hooks/useActiveStore';
import { selectReturnStore } from '../../state/scope/selectors';
import { returnToStore } from '../../state/scope/thunks';
import { SIZES } from '../../theme';

/** Says that a notification changed the active store, until the user goes back or chooses a store. */
export default function StoreSwitchBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const activeStore = useActiveStore();
  const returnStore = useSelector(selectReturnStore);
  if (!returnStore) return null;

  return (
    <View style={styles.frame}>
      <Banner
        icon="swap-horizontal"
        message={t('stores.switched.banner', { name: activeStore.name, previousName: returnStore.name })}
        onPress={() => dispatch(returnToStore(returnStore.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SIZES.gutter, paddingTop: 8 },
});
