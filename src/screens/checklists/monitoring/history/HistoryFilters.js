import { ANSWER_FLAGS } from '@prumo/domain/checklists';
import { sortByName } from '@prumo/domain/input';
import { MAX_NAME_LENGTH } from '@prumo/domain/validation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChipRow from '../../../../components/ChipRow';
import SearchField from '../../../../components/fields/SearchField';
import FilterChip from '../../../../components/FilterChip';
import StoreFilterChip from '../../../../components/StoreFilterChip';
import useFormatters from '../../../../hooks/useFormatters';
import { selectRecords } from '../../../../state/records/selectors';
import { SIZES } from '../../../../theme';
import PeriodChip from './PeriodChip';

const STATUSES = ['done', 'late', 'missed', 'pending', 'excused'];

/** Lists, by name, each person who is or was a member of a company of `stores`, once. */
function listPeople(members, stores) {
  const companyIds = new Set(stores.map((store) => store.companyId));
  const people = members.filter((member) => member.userId && companyIds.has(member.companyId));
  return sortByName([...new Map(people.map((member) => [member.userId, member])).values()]);
}

/** `onChange` receives the fields of `filter` that changed. `dates` is the `{from, to}` of its period, if any. */
export default function HistoryFilters({ stores, filter, dates, onChange }) {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const shownStores = stores.filter(({ id }) => filter.storeId === null || id === filter.storeId);
  const members = useSelector((state) => selectRecords(state, 'member'));
  const people = listPeople(members, shownStores);
  const bindField = (name) => ({ value: filter[name], onChange: (value) => onChange({ [name]: value }) });
  const bindChip = (name) => ({
    ...bindField(name),
    label: t(`history.filters.${name}`),
    anyLabel: t(`history.anyValue.${name}`),
  });

  return (
    <View style={styles.filters}>
      <SearchField placeholder={t('history.search')} maxLength={MAX_NAME_LENGTH} {...bindField('search')} />
      <ChipRow>
        <PeriodChip dates={dates} {...bindField('period')} />
        <StoreFilterChip stores={stores} {...bindField('storeId')} />
        {people.length > 0 && (
          <FilterChip
            {...bindChip('userId')}
            options={people.map(({ userId, name }) => ({ value: userId, label: formatPersonName(name) }))}
          />
        )}
        <FilterChip
          {...bindChip('status')}
          options={STATUSES.map((value) => ({ value, label: t(`runStatus.${value}`) }))}
        />
        <FilterChip
          {...bindChip('flag')}
          options={['alert', ...ANSWER_FLAGS].map((value) => ({ value, label: t(`evidence.flags.${value}`) }))}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SIZES.gap, paddingHorizontal: SIZES.gutter, paddingTop: SIZES.gap, paddingBottom: 4 },
});
