import { isKitchenRole } from '@prumo/domain/access';
import { getLabelStatus, listOpenCopyNumbers, listUnprintedCopyNumbers } from '@prumo/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipsField from '../../../components/fields/ChipsField';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import useActiveStore from '../../../hooks/useActiveStore';
import useNow from '../../../hooks/useNow';
import { selectIsPrinting } from '../../../state/labels/slice';
import LabelBadges from '../LabelBadges';
import LabelPreview from '../printing/LabelPreview';
import PrintJobSheet from '../printing/PrintJobSheet';
import useLabelLayout from '../printing/useLabelLayout';
import usePrintJob from '../printing/usePrintJob';
import DiscardSheet from './DiscardSheet';
import LabelFieldsCard from './LabelFieldsCard';
import OutcomeRow from './OutcomeRow';
import RelabelChips from './RelabelChips';
import useMarking from './useMarking';

/** Marks, relabels or reprints the chosen containers of `label`: at first `scannedNumber`, or else all the open ones. */
export default function LabelDetail({ label, store, scannedNumber }) {
  const { t } = useTranslation();
  const activeStore = useActiveStore();
  const now = useNow();
  const printJob = usePrintJob(store);
  const { layOutLabel } = useLabelLayout(store);
  const markAndReport = useMarking();
  const isPrinting = useSelector(selectIsPrinting);
  // An auditor only reads, so no container is open to their actions.
  const canAct = isKitchenRole(store.role);
  const openNumbers = canAct ? listOpenCopyNumbers(label) : [];
  const [chosenNumbers, setChosenNumbers] = useState(scannedNumber ? [scannedNumber] : null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const copyNumbers = openNumbers.filter((copyNumber) => chosenNumbers?.includes(copyNumber) ?? true);
  const containers = copyNumbers.map((copyNumber) => ({ label, copyNumber }));
  const outcomes = label.outcomes.filter((outcome) => !outcome.undoneAt);
  const status = getLabelStatus(label, now);
  const isExpired = status === 'expired';
  const unprintedCount = listUnprintedCopyNumbers(label).length;
  const printCount = isExpired || !canAct ? 0 : unprintedCount || copyNumbers.length;

  const renderOutcomeButton = (outcome, variant) =>
    openNumbers.length > 0 && (
      <Button
        variant={variant}
        label={t(`labels.detail.mark.${outcome}`)}
        disabled={containers.length === 0}
        onPress={() => (outcome === 'used' ? markAndReport(containers, outcome) : setIsDiscarding(true))}
      />
    );

  return (
    <Screen
      title={label.productName}
      subtitle={store.name}
      mainAction={renderOutcomeButton(isExpired ? 'discarded' : 'used', 'primary')}
      secondaryAction={renderOutcomeButton(isExpired ? 'used' : 'discarded', 'secondary')}
    >
      <ScrollContent>
        {isExpired && <Banner variant="error" message={t('labels.detail.expired')} />}
        <Card>
          <LabelBadges label={label} status={status} />
          {label.copyCount > 1 && openNumbers.length > 0 && (
            <ChipsField
              label={t('labels.detail.chosenContainers', { count: copyNumbers.length, total: openNumbers.length })}
              options={openNumbers.map((copyNumber) => ({ value: copyNumber, label: `#${copyNumber}` }))}
              value={copyNumbers}
              isMultiple
              onChange={setChosenNumbers}
            />
          )}
          {copyNumbers.length > 2 && (
            <Button variant="text" isCompact label={t('common.selectNone')} onPress={() => setChosenNumbers([])} />
          )}
          {containers.length === 1 && <RelabelChips container={containers[0]} now={now} />}
          {outcomes.map((outcome) => (
            <OutcomeRow key={outcome.id} label={label} outcome={outcome} store={store} />
          ))}
        </Card>
        <LabelPreview layout={layOutLabel(label, copyNumbers[0] ?? scannedNumber ?? 1)} />
        {printCount > 0 && (
          <>
            {printJob.printer && (
              <AppText variant="caption" isCentered>
                {t('labels.detail.reprintHint', { printer: printJob.printer.name, store: activeStore.name })}
              </AppText>
            )}
            <Button
              variant="secondary"
              icon="printer-outline"
              label={t(unprintedCount > 0 ? 'labels.printCount' : 'labels.detail.reprint', { count: printCount })}
              disabled={isPrinting}
              onPress={() =>
                unprintedCount > 0 ? printJob.sendUnprinted([label]) : printJob.sendCopies([{ ...label, copyNumbers }])
              }
            />
          </>
        )}
        <LabelFieldsCard label={label} timezone={store.timezone} />
      </ScrollContent>
      {isDiscarding && (
        <DiscardSheet
          containers={containers}
          isExpired={isExpired}
          onMark={markAndReport}
          onClose={() => setIsDiscarding(false)}
        />
      )}
      <PrintJobSheet printJob={printJob} />
    </Screen>
  );
}
