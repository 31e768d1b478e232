import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectRecordsWhere } from '../../../state/records/selectors';
import WasteEntryCard from './WasteEntryCard';

export default function UnlabelledWasteScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const entries = useSelector((state) => selectRecordsWhere(state, 'wasteEntry', 'storeId', store.id));
  const list = useSyncedList(
    [...entries].sort((left, right) => Date.parse(right.recordedAt) - Date.parse(left.recordedAt)),
  );

  return (
    <Screen
      title={t('waste.unlabelled.title')}
      subtitle={store.name}
      mainAction={
        <Button icon="plus" label={t('waste.unlabelled.add')} onPress={() => navigation.navigate('WasteForm')} />
      }
    >
      <CardList
        list={list}
        renderItem={(entry) => <WasteEntryCard entry={entry} timezone={store.timezone} />}
        emptyState={
          <EmptyState
            icon="trash-can-outline"
            title={t('waste.unlabelled.emptyTitle')}
            message={t('waste.unlabelled.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
