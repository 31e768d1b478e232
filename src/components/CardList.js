import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useAsyncAction from '../hooks/useAsyncAction';
import { SIZES } from '../theme';
import Button from './Button';
import { CardGridContext } from './Card';
import LoadingState from './LoadingState';
import SavedDataNotice from './SavedDataNotice';
import SectionTitle from './SectionTitle';

const CELL_PADDING = SIZES.gap / 2;
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => item.id ?? item.sectionTitle;
const getItemType = (item) => (item.sectionTitle ? 'sectionTitle' : 'card');

function spanSectionTitles(layout, item, _index, columnCount) {
  layout.span = item.sectionTitle ? columnCount : 1;
}

/**
 * A virtualized list with loading, error, empty and stale states, pull to refresh and paging.
 * `list` is the result of `useSyncedList` or `useList`.
 * `items` defaults to its records; an item `{sectionTitle}` is a heading.
 * Rows are recycled, so a row with local state needs a `key`.
 */
export default function CardList({
  list,
  items = list.records,
  renderItem,
  header,
  footer,
  emptyState,
  isSingleColumn = false,
}) {
  const { t } = useTranslation();
  const isTablet = useWindowDimensions().width >= SIZES.tabletWidth;
  const isGrid = isTablet && !isSingleColumn;
  const columnCount = isGrid ? 2 : 1;
  const [handleRefresh, isRefreshing] = useAsyncAction(list.refresh);

  return (
    <FlashList
      // FlashList keeps the row heights of the old grid when a rotation changes numColumns.
      key={columnCount}
      data={list.hasData ? items : []}
      numColumns={columnCount}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      overrideItemLayout={spanSectionTitles}
      renderItem={({ item }) => (
        <View style={[styles.cell, isGrid && styles.gridCell]}>
          <CardGridContext value={isGrid}>
            {item.sectionTitle ? <SectionTitle>{item.sectionTitle}</SectionTitle> : renderItem(item)}
          </CardGridContext>
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={list.hasData ? emptyState : <LoadingState error={list.error} onRetry={list.refresh} />}
      ListFooterComponent={
        <View style={styles.cell}>
          {list.hasNextPage && <Button variant="text" label={t('common.loadMore')} onPress={list.loadNextPage} />}
          {list.error && list.fetchedAt && <SavedDataNotice fetchedAt={list.fetchedAt} />}
          {footer}
        </View>
      }
      refreshing={isRefreshing}
      onRefresh={list.refresh && handleRefresh}
      onEndReached={list.hasNextPage ? list.loadNextPage : undefined}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.gutter - CELL_PADDING, paddingVertical: CELL_PADDING },
  cell: { padding: CELL_PADDING, gap: SIZES.gap },
  gridCell: { flexGrow: 1 },
});
