import { useTranslation } from 'react-i18next';
import FilterChip from './FilterChip';
import { buildStoreOptions } from '../utils/storeFilters';

/** Chooses the id of one of `stores`, or null for all. Renders nothing when there is no choice. */
export default function StoreFilterChip({ stores, ...filterProps }) {
  const { t } = useTranslation();
  if (stores.length < 2) return null;
  const options = buildStoreOptions(stores);
  return <FilterChip label={t('common.store')} anyLabel={t('common.allStores')} options={options} {...filterProps} />;
}
