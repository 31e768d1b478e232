import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import { selectHasUnsentEntries } from '../../../state/finance/selectors';
import { SIZES } from '../../../theme';
import ReportFilter from './ReportFilter';

/** The filter and content of a `report` from `useReport`, with the states and pull to refresh of a CardList. */
export default function ReportView({ report, stores, onFilterChange }) {
  const { name, icon, Content, filter, list, isEmpty } = report;
  const { t } = useTranslation();
  const hasUnsentEntries = useSelector((state) => selectHasUnsentEntries(state, filter));

  return (
    <CardList
      list={list}
      items={isEmpty ? [] : list.records}
      isSingleColumn
      header={
        <View style={styles.column}>
          <ReportFilter filter={filter} stores={stores} onChange={onFilterChange} />
          {hasUnsentEntries && <Banner variant="info" message={t('finance.unsentNotIncluded')} />}
        </View>
      }
      renderItem={(record) => (
        <View style={styles.column}>
          <Content {...record.document} month={filter.month} />
        </View>
      )}
      emptyState={
        <EmptyState icon={icon} title={t(`finance.${name}.emptyTitle`)} message={t(`finance.${name}.emptyMessage`)} />
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZES.maxFormWidth, alignSelf: 'center', gap: SIZES.gap },
});
