import { isManagerRole } from '@prumo/domain/access';
import { getLocalDate, getMonth } from '@prumo/domain/time';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import useAsyncAction from '../../hooks/useAsyncAction';
import useRuntime from '../../hooks/useRuntime';
import { selectShowsAllStores } from '../../state/scope/selectors';
import { chooseStore } from '../../state/scope/thunks';
import AddEntryButton from './entries/AddEntryButton';
import EntryList from './entries/EntryList';
import InvoiceList from './invoices/InvoiceList';
import UploadXmlButton from './invoices/UploadXmlButton';
import ExportButton from './reports/ExportButton';
import ReportView from './reports/ReportView';
import useReport from './reports/useReport';
import useScopeName from './reports/useScopeName';

const VIEW_NAMES = ['payables', 'receivables', 'incomeStatement', 'cashFlow', 'invoices'];

/**
 * Shows, inside `Frame`, the view of `store` that the route parameter `view` names. Both reports show the route
 * parameter `month`. A choice among `selectableStores` applies to the whole app, as in the store picker.
 */
export default function FinanceViews({ store, selectableStores, Frame }) {
  const { t } = useTranslation();
  const { correctedClock } = useRuntime();
  const navigation = useNavigation();
  const { params } = useRoute();
  const viewName = VIEW_NAMES.includes(params?.view) ? params.view : VIEW_NAMES[0];
  const dispatch = useDispatch();
  const listsAllStores = Boolean(useSelector(selectShowsAllStores)) && selectableStores.length > 1;
  const reportFilter = {
    month: params?.month ?? getMonth(getLocalDate(correctedClock.now(), store.timezone)),
    storeId: listsAllStores ? null : store.id,
    companyId: store.companyId,
  };
  const [chooseScope] = useAsyncAction((storeId) => dispatch(chooseStore(storeId)));
  const reportScopeName = useScopeName(reportFilter);
  const report = useReport(viewName, reportFilter);
  const canAdd = isManagerRole(store.role) && !store.deletedAt;

  function setReportFilter({ month, storeId }) {
    navigation.setParams({ month });
    if (storeId !== reportFilter.storeId) chooseScope(storeId);
  }

  function getReportProps() {
    return {
      title: reportScopeName,
      children: (
        <ReportView key={viewName} report={report} stores={selectableStores} onFilterChange={setReportFilter} />
      ),
      mainAction: !report.isEmpty && <ExportButton report={report} />,
    };
  }

  function getEntryListProps(kind) {
    const scopeChip = selectableStores.length > 1 && (
      <Chip
        label={t('common.allStores')}
        isSelected={listsAllStores}
        onPress={() => chooseScope(listsAllStores ? store.id : null)}
      />
    );
    return {
      title: listsAllStores ? t('common.allStores') : undefined,
      children: (
        <EntryList key={kind} kind={kind} store={store} listsAllStores={listsAllStores} scopeChip={scopeChip} />
      ),
      mainAction: canAdd && <AddEntryButton kind={kind} store={store} />,
    };
  }

  function getFrameProps() {
    if (report) return getReportProps();
    if (viewName === 'invoices') {
      return { children: <InvoiceList store={store} />, mainAction: canAdd && <UploadXmlButton store={store} /> };
    }
    return getEntryListProps(viewName === 'payables' ? 'payable' : 'receivable');
  }

  const toolbar = (
    <ChipRow
      options={VIEW_NAMES.map((value) => ({ value, label: t(`finance.views.${value}`) }))}
      value={viewName}
      onChange={(view) => navigation.setParams({ view })}
    />
  );
  return <Frame toolbar={toolbar} {...getFrameProps()} />;
}
