import { getLocalDate, getMonth } from '@prumo/domain/time';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import useActiveStore from '../../hooks/useActiveStore';
import useRuntime from '../../hooks/useRuntime';
import { fetchDueEntries, fetchPaidEntries } from '../../state/finance/thunks';
import HomeLayout from '../home/HomeLayout';
import AddEntryButton from './entries/AddEntryButton';
import EntryList from './entries/EntryList';
import InvoiceList from './invoices/InvoiceList';
import CashFlow from './reports/CashFlow';
import ExportButton from './reports/ExportButton';
import IncomeStatement from './reports/IncomeStatement';
import useScopeName from './reports/useScopeName';

/** Shows the view named by the route parameter `view`. Both reports share one month and store filter. */
export default function FinanceTab() {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const navigation = useNavigation();
  const requestedViewName = useRoute().params?.view;
  const store = useActiveStore();
  const [filter, setFilter] = useState(() => ({
    month: getMonth(getLocalDate(clock.now(), store.timezone)),
    storeId: store.id,
    companyId: store.companyId,
  }));
  const scopeName = useScopeName(filter);

  const views = {
    payables: {
      children: <EntryList key="payable" kind="payable" />,
      mainAction: <AddEntryButton kind="payable" />,
    },
    receivables: {
      children: <EntryList key="receivable" kind="receivable" />,
      mainAction: <AddEntryButton kind="receivable" />,
    },
    incomeStatement: {
      title: scopeName,
      children: <IncomeStatement filter={filter} onFilterChange={setFilter} />,
      mainAction: <ExportButton reportName="incomeStatement" filter={filter} fetchEntries={fetchDueEntries} />,
    },
    cashFlow: {
      title: scopeName,
      children: <CashFlow filter={filter} onFilterChange={setFilter} />,
      mainAction: <ExportButton reportName="cashFlow" filter={filter} fetchEntries={fetchPaidEntries} />,
    },
    invoices: { children: <InvoiceList /> },
  };
  const viewNames = Object.keys(views);
  const viewName = viewNames.includes(requestedViewName) ? requestedViewName : 'payables';

  const toolbar = (
    <ChipRow
      options={viewNames.map((value) => ({ value, label: t(`finance.views.${value}`) }))}
      value={viewName}
      onChange={(view) => navigation.setParams({ view })}
    />
  );
  return <HomeLayout toolbar={toolbar} {...views[viewName]} />;
}
