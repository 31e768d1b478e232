import { isKitchenRole } from '@prumo/domain/access';
import { groupOpenLabels, listUnprintedCopyNumbers } from '@prumo/domain/labels';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import useActiveStore from '../../hooks/useActiveStore';
import useNow from '../../hooks/useNow';
import { selectStoreLabels } from '../../state/labels/selectors';
import { selectPrintingLabelIds } from '../../state/labels/slice';
import HomeLayout from '../home/HomeLayout';
import ExpiredActions from './lists/ExpiredActions';
import OpenLabelList from './lists/OpenLabelList';
import RecentLabelList from './lists/RecentLabelList';
import PrintDraftsButton from './picker/PrintDraftsButton';
import ProductPicker from './picker/ProductPicker';
import PrintButton from './printing/PrintButton';
import PrintJobSheet from './printing/PrintJobSheet';
import UnconfirmedJobBanner from './printing/UnconfirmedJobBanner';
import usePrintJob from './printing/usePrintJob';
import ViewChips from './ViewChips';

const KITCHEN_VIEWS = ['print', 'expiring', 'expired', 'unprinted', 'recent'];
const READ_ONLY_VIEWS = ['expiring', 'expired', 'recent'];

/** Shows the view named by the route parameter `view`. */
export default function LabelsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const store = useActiveStore();
  const views = isKitchenRole(store.role) ? KITCHEN_VIEWS : READ_ONLY_VIEWS;
  const view = views.includes(params?.view) ? params.view : views[0];
  const now = useNow();
  const printJob = usePrintJob(store);
  const labels = useSelector((state) => selectStoreLabels(state, store.id));
  const printingLabelIds = useSelector(selectPrintingLabelIds);
  const labelsByView = useMemo(() => groupOpenLabels(labels, now), [labels, now]);
  const [checkedIds, setCheckedIds] = useState(new Set());
  const checkedLabels = labelsByView.expired.filter((label) => checkedIds.has(label.id));

  // A new label counts as unprinted only once its first job has failed.
  const countLabels = (value) =>
    labelsByView[value]?.filter((label) => value !== 'unprinted' || !printingLabelIds.includes(label.id)).length;
  const viewOptions = views.map((value) => ({
    value,
    label: [t(`labels.views.${value}`), countLabels(value)].filter(Boolean).join(' '),
  }));
  const header = (
    <ViewChips options={viewOptions} value={view} onChange={(value) => navigation.setParams({ view: value })} />
  );

  function renderMainAction() {
    if (view === 'print') return <PrintDraftsButton printJob={printJob} />;
    if (view === 'unprinted' && labelsByView.unprinted.length > 0) {
      const copyCount = labelsByView.unprinted.flatMap(listUnprintedCopyNumbers).length;
      return <PrintButton copyCount={copyCount} onPress={() => printJob.sendUnprinted(labelsByView.unprinted)} />;
    }
    if (view === 'expired' && checkedLabels.length > 0) return <ExpiredActions labels={checkedLabels} />;
    return (
      <Button
        icon="qrcode-scan"
        label={t('labels.scanner.title')}
        onPress={() => navigation.navigate('LabelScanner')}
      />
    );
  }

  return (
    <HomeLayout mainAction={renderMainAction()}>
      {view === 'print' && <ProductPicker header={header} now={now} />}
      {view === 'recent' && <RecentLabelList header={header} labels={labels} now={now} />}
      {labelsByView[view] && (
        <OpenLabelList
          key={view}
          header={header}
          view={view}
          labelsByView={labelsByView}
          now={now}
          checkedIds={checkedIds}
          onChangeChecked={setCheckedIds}
          onPrint={printJob.sendUnprinted}
        />
      )}
      <UnconfirmedJobBanner store={store} now={now} printJob={printJob} />
      <PrintJobSheet printJob={printJob} />
    </HomeLayout>
  );
}
