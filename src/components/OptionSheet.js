import { matchesSearch } from '@prumo/domain/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import SearchField, { MIN_SEARCHABLE_COUNT } from './fields/SearchField';
import ListRow from './ListRow';
import Sheet from './Sheet';

const MAX_VISIBLE_COUNT = 60;
const SELECTION_ICONS = {
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline' },
};

/** Chooses among `options`, each `{value, label, description?}`. With `isMultiple`, `value` is an array. */
export default function OptionSheet({ title, options, value, isMultiple = false, onChange, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const role = isMultiple ? 'checkbox' : 'radio';
  const matchingOptions = options.filter((option) =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, query),
  );
  const isChecked = (option) => (isMultiple ? value.includes(option.value) : value === option.value);
  const areAllChecked = matchingOptions.every(isChecked);

  function setChecked(changedOptions, shouldCheck) {
    const changedValues = changedOptions.map((option) => option.value);
    const otherValues = value.filter((selectedValue) => !changedValues.includes(selectedValue));
    onChange(shouldCheck ? [...otherValues, ...changedValues] : otherValues);
  }

  function selectOption(option) {
    if (isMultiple) return setChecked([option], !isChecked(option));
    onClose();
    return onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />
      )}
      {isMultiple && matchingOptions.length > 2 && (
        <Button
          variant="secondary"
          isCompact
          label={t(areAllChecked ? 'common.selectNone' : 'common.selectAll')}
          onPress={() => setChecked(matchingOptions, !areAllChecked)}
        />
      )}
      <View>
        {matchingOptions.slice(0, MAX_VISIBLE_COUNT).map((option) => (
          <ListRow
            key={String(option.value)}
            role={role}
            aria-checked={isChecked(option)}
            icon={SELECTION_ICONS[role][isChecked(option)]}
            trailingIcon={null}
            title={option.label}
            subtitle={option.description}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {matchingOptions.length === 0 && <AppText variant="caption">{t('common.noResults')}</AppText>}
      {matchingOptions.length > MAX_VISIBLE_COUNT && <AppText variant="caption">{t('common.searchForMore')}</AppText>}
    </Sheet>
  );
}
