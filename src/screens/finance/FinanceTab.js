import useActiveStore from '../../hooks/useActiveStore';
import useCompanyStores from '../../hooks/useCompanyStores';
import HomeLayout from '../home/HomeLayout';
import FinanceViews from './FinanceViews';

export default function FinanceTab() {
  return <FinanceViews store={useActiveStore()} selectableStores={useCompanyStores()} Frame={HomeLayout} />;
}
