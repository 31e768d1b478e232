import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { chooseStore } from '../../state/scope/thunks';

/** Returns `openStore(storeId)`, which activates the store and returns to the tab that Home was on. */
export default function useOpenStore() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async function openStore(storeId) {
    const [homeRoute] = navigation.getState().routes;
    await dispatch(chooseStore(storeId));
    navigation.popTo('Home', { tab: homeRoute.params?.tab });
  };
}
