import { LOCALES } from '@prumo/domain/accounts';
import { findCategory, mergeCategories } from '@prumo/domain/finance';
import { matchesSearch } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import PickerButton from '../../components/fields/PickerButton';
import SearchField from '../../components/fields/SearchField';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import useList from '../../hooks/useList';
import { selectScopeEntries } from '../../state/finance/selectors';
import { getCategoriesSource } from '../../state/finance/sources';

/** Omits a suggestion that is in use in any language, because its translation would split the income statement. */
function listSuggestions(t, kind, usedCategories) {
  const getSuggestions = (lng) => t(`finance.suggestedCategories.${kind}`, { lng, returnObjects: true });
  const isUsed = (key) => LOCALES.some((locale) => findCategory(usedCategories, getSuggestions(locale)[key]));
  return Object.entries(getSuggestions())
    .filter(([key]) => !isUsed(key))
    .map(([, category]) => category);
}

/** Returns the server's categories, followed by those of entries that it had not received when they were fetched. */
function useStoreCategories(storeId, kind) {
  const { records } = useList(getCategoriesSource(storeId));
  const entries = useSelector((state) => selectScopeEntries(state, { storeId }));
  const hasKind = (record) => record.kind === kind;
  return mergeCategories(
    records.filter(hasKind).map((category) => category.name),
    entries.filter(hasKind).map((entry) => entry.category),
  );
}

/** Chooses a category for an entry of `kind`: one that the store uses, a suggested one, or a new one. */
export default function CategoryField({ storeId, kind = 'payable', value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const usedCategories = useStoreCategories(storeId, kind);
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const categories = mergeCategories(usedCategories, listSuggestions(t, kind, usedCategories));
  const typedCategory = query.trim();

  function closeSheet() {
    setIsOpen(false);
    setQuery('');
  }

  function selectCategory(category) {
    closeSheet();
    onChange(category);
  }

  return (
    <>
      <PickerButton
        label={t('finance.category')}
        placeholder={t('common.choose')}
        valueText={value ?? ''}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <Sheet title={t('finance.category')} onClose={closeSheet}>
          <SearchField placeholder={t('finance.searchCategory')} value={query} onChange={setQuery} />
          <View>
            {categories
              .filter((category) => matchesSearch(category, query))
              .map((category) => (
                <ListRow
                  key={category}
                  title={category}
                  aria-selected={category === value}
                  trailingIcon={category === value ? 'check' : null}
                  onPress={() => selectCategory(category)}
                />
              ))}
            {typedCategory !== '' && !findCategory(categories, typedCategory) && (
              <ListRow
                icon="plus"
                color="primary"
                title={t('finance.createCategory', { category: typedCategory })}
                trailingIcon={null}
                onPress={() => selectCategory(typedCategory)}
              />
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}
