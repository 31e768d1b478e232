import useList from '../../../hooks/useList';
import { getCashFlowSource, getIncomeStatementSource } from '../../../state/finance/sources';
import { fetchDueEntries, fetchPaidEntries } from '../../../state/finance/thunks';
import CashFlow from './CashFlow';
import IncomeStatement from './IncomeStatement';

const REPORT_DEFINITIONS = {
  incomeStatement: {
    icon: 'chart-bar',
    Content: IncomeStatement,
    getSource: getIncomeStatementSource,
    listTotals: (document) => document.categoryTotals,
    fetchEntries: fetchDueEntries,
  },
  cashFlow: {
    icon: 'swap-vertical',
    Content: CashFlow,
    getSource: getCashFlowSource,
    listTotals: (document) => document.dailyTotals,
    fetchEntries: fetchPaidEntries,
  },
};

/** Returns the definition of the report `name` with its `list` under `filter`, or null when `name` is no report. */
export default function useReport(name, filter) {
  const definition = REPORT_DEFINITIONS[name];
  const list = useList(definition ? definition.getSource(filter) : null);
  if (!definition) return null;

  const isEmpty = list.document !== null && definition.listTotals(list.document).length === 0;
  return { ...definition, name, filter, list, isEmpty };
}
