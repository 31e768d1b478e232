import { getNextCodePage } from '@prumo/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import { printTestLabel } from '../../../state/labels/printerThunks';
import { isPrinterError } from '../../../state/labels/sendPrintJob';
import PrintFailureSheet from '../printing/PrintFailureSheet';

/** Prints a test label with the settings in `form`, asks how it came out, and passes what it learns to `onChange`. */
export default function TestLabelButton({ form, onChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const store = useActiveStore();
  const [test, setTest] = useState({ status: 'idle' });
  const closeSheet = () => setTest({ status: 'idle' });

  async function sendTestLabel(printer) {
    setTest({ status: 'sending' });
    try {
      const { hasAnsweredStatus } = await dispatch(printTestLabel(store, printer));
      if (hasAnsweredStatus) onChange({ answersStatus: true });
      setTest({ status: 'sent', printer, hasAnsweredStatus });
    } catch (error) {
      setTest({ status: isPrinterError(error) ? 'failed' : 'idle', printer, error });
      if (!isPrinterError(error)) throw error;
    }
  }

  function startTest({ shouldQueryStatus = true } = {}) {
    closeSheet();
    return form.handleSubmit(
      (printer) => sendTestLabel({ ...printer, answersStatus: shouldQueryStatus ? null : false }),
      () => showToast(t('validation.checkFields'), 'warning'),
    )();
  }

  // A Zebra without paper does not reply either, so no reply counts as "never replies" only once a label has come out.
  function recordPrintedLabel(outcome) {
    onChange({ answersStatus: test.hasAnsweredStatus });
    setTest({ status: 'idle', outcome });
  }

  function retryWithNextCodePage() {
    onChange({ codePage: getNextCodePage(test.printer) });
    return startTest();
  }

  return (
    <>
      {test.outcome && (
        <Banner
          variant={test.outcome === 'correct' ? 'info' : 'warning'}
          message={t(`printers.test.advice.${test.outcome}`)}
        />
      )}
      <Button
        variant="secondary"
        icon="printer-check"
        label={t(test.status === 'sending' ? 'labels.printing' : 'printers.test.print')}
        disabled={test.status === 'sending'}
        onPress={startTest}
      />
      {test.status === 'failed' && (
        <PrintFailureSheet
          error={test.error}
          printer={test.printer}
          onRetry={startTest}
          onSendAnyway={() => startTest({ shouldQueryStatus: false })}
          onClose={closeSheet}
        />
      )}
      {test.status === 'sent' && (
        <Sheet title={t('printers.test.prompt')} onClose={closeSheet}>
          <AppText>{t(test.printer.heightMm ? 'printers.test.checkLabel' : 'printers.test.checkRoll')}</AppText>
          <Button label={t('printers.test.correct')} onPress={() => recordPrintedLabel('correct')} />
          <Button
            variant="secondary"
            isCompact
            label={t('printers.test.wrongAccents')}
            onPress={retryWithNextCodePage}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('printers.test.wrongSize')}
            onPress={() => recordPrintedLabel('wrongSize')}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('printers.test.noLabel')}
            onPress={() => setTest({ status: 'idle', outcome: 'noLabel' })}
          />
        </Sheet>
      )}
    </>
  );
}
