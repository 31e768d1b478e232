import { useTranslation } from 'react-i18next';
import useStoreRecord from '../useStoreRecord';

/** Returns the name of the store that a report's filter selects, or the label for all stores. */
export default function useScopeName({ storeId }) {
  const { t } = useTranslation();
  const store = useStoreRecord(storeId);
  return storeId ? store?.name : t('common.allStores');
}
