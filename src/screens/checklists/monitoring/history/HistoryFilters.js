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
import useActiveStore from '../../../../hooks/useActiveStore';
import useFormatters from '../../../../hooks/useFormatters';
import { selectMembers } from '../../../../state/members/selectors';
import { SIZES } from '../../../../theme';
import PeriodChip from './PeriodChip';

const STATUSES = ['done', 'late', 'missed', 'pending', 'excused'];

/** `onChange` receives the fields of `filter` that changed. `dates` is the `{from, to}` of its period, if any. */
export default function HistoryFilters({ stores, filter, dates, onChange }) {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const activeStore = useActiveStore();
  const { companyId } = stores.find(({ id }) => id === filter.storeId) ?? activeStore ?? stores[0];
  const members = useSelector((state) => selectMembers(state, companyId)).filter((member) => member.userId);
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
        {members.length > 0 && (
          <FilterChip
            {...bindChip('userId')}
            options={sortByName(members).map(({ userId, name }) => ({ value: userId, label: formatPersonName(name) }))}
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
