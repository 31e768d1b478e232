import { getLocalDate, getMonth } from '@prumo/domain/time';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import useActiveStore from '../../hooks/useActiveStore';
import useRuntime from '../../hooks/useRuntime';
import HomeLayout from '../home/HomeLayout';
import AddEntryButton from './entries/AddEntryButton';
import EntryList from './entries/EntryList';
import InvoiceList from './invoices/InvoiceList';
import UploadXmlButton from './invoices/UploadXmlButton';
import ExportButton from './reports/ExportButton';
import ReportView from './reports/ReportView';
import useReport from './reports/useReport';
import useScopeName from './reports/useScopeName';

const VIEW_NAMES = ['payables', 'receivables', 'incomeStatement', 'cashFlow', 'invoices'];

/** Shows the view named by the route parameter `view`. Both reports share one month and store filter. */
export default function FinanceTab() {
  const { t } = useTranslation();
  const { correctedClock } = useRuntime();
  const navigation = useNavigation();
  const { params } = useRoute();
  const viewName = VIEW_NAMES.includes(params?.view) ? params.view : VIEW_NAMES[0];
  const store = useActiveStore();
  const [filter, setFilter] = useState(() => ({
    month: getMonth(getLocalDate(correctedClock.now(), store.timezone)),
    storeId: store.id,
    companyId: store.companyId,
  }));
  const scopeName = useScopeName(filter);
  const report = useReport(viewName, filter);

  function getLayoutProps() {
    if (report) {
      return {
        title: scopeName,
        children: <ReportView key={viewName} report={report} onFilterChange={setFilter} />,
        mainAction: !report.isEmpty && <ExportButton report={report} />,
      };
    }
    if (viewName === 'invoices') return { children: <InvoiceList />, mainAction: <UploadXmlButton store={store} /> };

    const kind = viewName === 'payables' ? 'payable' : 'receivable';
    return { children: <EntryList key={kind} kind={kind} />, mainAction: <AddEntryButton kind={kind} /> };
  }

  const toolbar = (
    <ChipRow
      options={VIEW_NAMES.map((value) => ({ value, label: t(`finance.views.${value}`) }))}
      value={viewName}
      onChange={(view) => navigation.setParams({ view })}
    />
  );
  return <HomeLayout toolbar={toolbar} {...getLayoutProps()} />;
}
