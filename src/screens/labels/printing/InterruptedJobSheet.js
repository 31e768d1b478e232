import { countJobCopies, splitPrintJob } from '@prumo/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import NumberField from '../../../components/fields/NumberField';
import Sheet from '../../../components/Sheet';
import useFormatters from '../../../hooks/useFormatters';
import formatContainerName from '../formatContainerName';

/** Asks how many copies of a job came out, which no printer reports. `onResume` receives that count. */
export default function InterruptedJobSheet({ error, labels, onResume, onClose }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const copyCount = countJobCopies(labels);
  // Blank at first, so that a hasty tap cannot print the whole job twice.
  const [printedCount, setPrintedCount] = useState(copyCount > 1 ? null : 0);
  const isValid = Number.isInteger(printedCount) && printedCount >= 0 && printedCount <= copyCount;
  const lastLabel = isValid && splitPrintJob(labels, printedCount).printedLabels.at(-1);
  const lastName = lastLabel && formatContainerName(lastLabel, lastLabel.copyNumbers.at(-1));

  const footer = (
    <>
      {isValid && printedCount < copyCount && (
        <Button
          label={t('labels.interrupted.printMissing', { count: copyCount - printedCount })}
          onPress={() => onResume(printedCount)}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        label={t('labels.interrupted.markPrinted')}
        onPress={() => onResume(copyCount)}
      />
    </>
  );

  return (
    <Sheet title={formatError(error)} footer={footer} onClose={onClose}>
      <AppText>{t(`labels.failure.${error.code}`)}</AppText>
      {copyCount > 1 && (
        <NumberField
          label={t('labels.interrupted.prompt', { total: copyCount })}
          hint={lastName && t('labels.interrupted.lastLabel', { name: lastName })}
          error={!isValid && printedCount !== null && t('labels.interrupted.countRange', { total: copyCount })}
          keyboardType="number-pad"
          selectTextOnFocus
          value={printedCount}
          onChange={setPrintedCount}
        />
      )}
    </Sheet>
  );
}
