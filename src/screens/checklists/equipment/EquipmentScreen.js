import { EQUIPMENT_KINDS, MAX_EQUIPMENT_COUNT } from '@prumo/domain/checklists';
import { sortByName } from '@prumo/domain/input';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectStoreEquipment } from '../../../state/checklists/equipmentSelectors';
import EquipmentCard from './EquipmentCard';

export default function EquipmentScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const store = useActiveStore();
  const list = useSyncedList(useSelector((state) => selectStoreEquipment(state, store.id)));
  const sortedEquipment = sortByName(list.records);
  const items = EQUIPMENT_KINDS.flatMap((kind) => sortedEquipment.filter((equipment) => equipment.kind === kind));

  function addEquipment() {
    if (items.length >= MAX_EQUIPMENT_COUNT) showToast(t('errors.equipment_limit_reached'), 'warning');
    else navigation.navigate('EquipmentForm', {});
  }

  return (
    <Screen
      title={t('equipment.title')}
      subtitle={store.name}
      mainAction={<Button icon="plus" label={t('equipment.add')} onPress={addEquipment} />}
    >
      <CardList
        list={list}
        items={items}
        header={items.length > 0 && <AppText variant="caption">{t('equipment.listHint')}</AppText>}
        renderItem={(equipment) => <EquipmentCard equipment={equipment} store={store} />}
        emptyState={
          <EmptyState icon="fridge-outline" title={t('equipment.emptyTitle')} message={t('equipment.emptyMessage')} />
        }
      />
    </Screen>
  );
}
