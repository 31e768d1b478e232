import { useNavigation } from '@react-navigation/native';
import ShoppingListCard from './ShoppingListCard';
import usePricedList from './usePricedList';

/** A card that opens the list `listId`. `pastList`, from the history, stands in for one outside the working set. */
export default function ShoppingListLink({ listId, pastList }) {
  const navigation = useNavigation();
  const list = usePricedList(listId);
  const routeParams = list ? { listId } : { listId, pastList };
  return (
    (list ?? pastList) && (
      <ShoppingListCard list={list ?? pastList} onPress={() => navigation.navigate('ShoppingList', routeParams)} />
    )
  );
}
