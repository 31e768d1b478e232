import { countOpenCopies, getLabelStatus } from '@prumo/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useFeedback from '../../hooks/useFeedback';
import useNow from '../../hooks/useNow';
import { recordLabelOutcome } from '../../state/labels/labelThunks';
import { selectIsPrinting } from '../../state/labels/slice';
import CopyStepper from './CopyStepper';
import LabelBadges from './LabelBadges';
import LabelFieldsCard from './LabelFieldsCard';
import LabelPreview from './LabelPreview';
import PrintFailureSheet from './PrintFailureSheet';
import usePrintJob from './usePrintJob';

/** Reprints copies of `label`, or marks them as used or discarded. A scan is of one container, so it starts at 1. */
export default function LabelDetail({ label, store, isScanned }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { requestConfirmation, showToast } = useFeedback();
  const now = useNow();
  const printJob = usePrintJob(store);
  const isPrinting = useSelector(selectIsPrinting);
  const isExpired = getLabelStatus(label, now) === 'expired';
  const openCount = countOpenCopies(label);
  const [chosenCount, setChosenCount] = useState(isScanned ? 1 : openCount);
  const count = Math.min(chosenCount, openCount);
  // An unprinted label is printed whole, because printing it takes it off the unprinted list.
  const printCount = label.printed ? count : openCount;

  async function recordOutcome(outcome) {
    const question = {
      title: t(`labels.detail.confirm.${outcome}`, { count }),
      message: t('labels.detail.confirmMessage', { name: label.productName }),
      confirmLabel: t('common.confirm'),
    };
    if (!(await requestConfirmation(question))) return;
    await dispatch(recordLabelOutcome(label, { outcome, copyCount: count }));
    showToast(`${label.productName}: ${t(`labels.outcomeCount.${outcome}`, { count })}`);
    navigation.goBack();
  }

  const renderOutcomeButton = (outcome, variant) =>
    openCount > 0 && (
      <Button variant={variant} label={t(`labels.detail.mark.${outcome}`)} onPress={() => recordOutcome(outcome)} />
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
        <LabelPreview label={label} store={store} />
        <Card>
          <LabelBadges label={label} now={now} />
          {openCount > 1 && (
            <Row>
              <Fill>
                <AppText>{t('labels.detail.howMany', { total: openCount })}</AppText>
              </Fill>
              <CopyStepper name={label.productName} value={count} max={openCount} onChange={setChosenCount} />
            </Row>
          )}
        </Card>
        {openCount > 0 && (
          <>
            <Button
              variant="secondary"
              icon="printer-outline"
              label={t(label.printed ? 'labels.detail.reprint' : 'labels.printCount', { count: printCount })}
              disabled={isPrinting}
              onPress={() => printJob.sendLabels([label], printCount)}
            />
            <AppText variant="caption" isCentered>
              {t('labels.detail.reprintHint')}
            </AppText>
          </>
        )}
        <LabelFieldsCard label={label} timezone={store.timezone} />
      </ScrollContent>
      {printJob.failure && <PrintFailureSheet {...printJob.failure} />}
    </Screen>
  );
}
