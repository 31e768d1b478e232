import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import { selectHasUnsentEntries } from '../../../state/finance/selectors';
import { SIZES } from '../../../theme';
import ReportFilter from './ReportFilter';

/** A report's filter above `renderReport(list.document)`, with the states and pull to refresh of a CardList. */
export default function ReportLayout({ list, filter, onFilterChange, isEmpty, emptyState, renderReport }) {
  const { t } = useTranslation();
  const hasUnsentEntries = useSelector((state) => selectHasUnsentEntries(state, filter));

  return (
    <CardList
      list={list}
      items={isEmpty ? [] : list.records}
      isSingleColumn
      header={
        <View style={styles.column}>
          <ReportFilter filter={filter} onChange={onFilterChange} />
          {hasUnsentEntries && <Banner variant="info" message={t('finance.unsentNotIncluded')} />}
        </View>
      }
      renderItem={(record) => <View style={styles.column}>{renderReport(record.document)}</View>}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: SIZES.maxFormWidth, alignSelf: 'center', gap: SIZES.gap },
});
