import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectStore } from '../../../state/scope/selectors';

/** Returns the name of the store that a report's filter selects, or the label for all stores. */
export default function useScopeName({ storeId }) {
  const { t } = useTranslation();
  const store = useSelector((state) => selectStore(state, storeId));
  return storeId ? store?.name : t('common.allStores');
}
