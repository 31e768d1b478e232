import { listStoreSchedules } from '@prumo/domain/checklists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../../../components/ListRow';
import MenuCard from '../../../../components/MenuCard';
import SectionTitle from '../../../../components/SectionTitle';
import useCompanyStores from '../../../../hooks/useCompanyStores';
import { selectRecordsWhere } from '../../../../state/records/selectors';
import useStoreValues from './useStoreValues';

/** Shows what each synced store of a saved `routine` has set for itself, and opens that store's form. */
export default function StoreValuesList({ routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeValues = useStoreValues();
  const schedules = useSelector((state) => selectRecordsWhere(state, 'schedule', 'routineId', routine.id));
  const stores = useCompanyStores().filter((store) => schedules.some(({ storeId }) => storeId === store.id));
  if (stores.length === 0) return null;

  function describeOwnValues(store) {
    const values = describeValues(listStoreSchedules(routine, store.id, schedules), routine);
    const ownTexts = [values.isOwnAssignee && values.assigneeText, values.isOwnTimes && values.timesText].filter(
      Boolean,
    );
    return ownTexts.length > 0
      ? t('routines.ownValues', { values: ownTexts.join(' · ') })
      : t('routines.followsRoutine');
  }

  return (
    <>
      <SectionTitle>{t('routines.byStore')}</SectionTitle>
      <MenuCard>
        {stores.map((store) => (
          <ListRow
            key={store.id}
            title={store.name}
            subtitle={describeOwnValues(store)}
            onPress={() => navigation.navigate('StoreRoutine', { routine, storeId: store.id })}
          />
        ))}
      </MenuCard>
    </>
  );
}
