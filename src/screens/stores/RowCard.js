import ListRow from '../../components/ListRow';
import MenuCard from '../../components/MenuCard';

/** A ListRow on a card of its own. */
export default function RowCard(listRowProps) {
  return (
    <MenuCard>
      <ListRow {...listRowProps} />
    </MenuCard>
  );
}
