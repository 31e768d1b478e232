import { groupOpenLabels } from '@prumo/domain/labels';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChipRow from '../../components/ChipRow';
import useActiveStore from '../../hooks/useActiveStore';
import useList from '../../hooks/useList';
import useNow from '../../hooks/useNow';
import { selectPrintingLabelIds } from '../../state/labels/slice';
import { getOpenLabelsSource } from '../../state/labels/sources';
import HomeLayout from '../home/HomeLayout';
import LabelsMainAction from './LabelsMainAction';
import OpenLabelList from './OpenLabelList';
import PrintFailureSheet from './PrintFailureSheet';
import ProductPicker from './ProductPicker';
import RecentLabelList from './RecentLabelList';
import usePrintJob from './usePrintJob';

const VIEWS = ['print', 'expiring', 'unprinted', 'expired', 'recent'];

/** Shows the view named by the route parameter `view`. */
export default function LabelsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const view = VIEWS.includes(params?.view) ? params.view : VIEWS[0];
  const store = useActiveStore();
  const now = useNow();
  const printJob = usePrintJob(store);
  const openList = useList(getOpenLabelsSource(store.id));
  const printingLabelIds = useSelector(selectPrintingLabelIds);
  // A new label counts as unprinted only once its first job has failed.
  const idleLabels = openList.records.filter((label) => !printingLabelIds.includes(label.id));
  const labelsByView = groupOpenLabels(view === 'print' ? idleLabels : openList.records, now);

  const viewOptions = VIEWS.map((value) => ({
    value,
    label: [t(`labels.views.${value}`), labelsByView[value]?.length].filter(Boolean).join(' '),
  }));

  return (
    <HomeLayout
      toolbar={
        <ChipRow options={viewOptions} value={view} onChange={(value) => navigation.setParams({ view: value })} />
      }
      mainAction={
        <LabelsMainAction view={view} unprintedLabels={labelsByView.unprinted} onPrint={printJob.sendLabels} />
      }
    >
      {view === 'print' && <ProductPicker now={now} />}
      {view === 'recent' && <RecentLabelList now={now} />}
      {labelsByView[view] && (
        <OpenLabelList
          key={view}
          view={view}
          list={openList}
          labelsByView={labelsByView}
          now={now}
          onPrint={printJob.sendLabels}
        />
      )}
      {printJob.failure && <PrintFailureSheet {...printJob.failure} />}
    </HomeLayout>
  );
}
