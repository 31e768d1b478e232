import { matchesSearch } from '@prumo/domain/input';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/fields/SearchField';
import { SIZES } from '../../theme';

/** A CardList with a search over the `name` of its items. */
export default function SearchableList({ list, items = list.records, header, emptyState, ...listProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingItems = useMemo(() => items.filter((item) => matchesSearch(item.name, query)), [items, query]);
  const hasItems = items.length > 0;

  return (
    <CardList
      list={list}
      items={matchingItems}
      header={
        <View style={styles.header}>
          {header}
          {hasItems && <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />}
        </View>
      }
      emptyState={hasItems ? <EmptyState icon="magnify" title={t('common.noResults')} /> : emptyState}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SIZES.gap },
});
