import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DateTimeField from '../../../components/fields/DateTimeField';
import Sheet from '../../../components/Sheet';
import useFormatters from '../../../hooks/useFormatters';

/** Asks for the date on which `entry` was paid or received, and passes it to `onConfirm`. */
export default function PaymentSheet({ entry, today, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [paidAt, setPaidAt] = useState(today);

  return (
    <Sheet
      title={t(`finance.${entry.kind}.markPaidTitle`)}
      onClose={onClose}
      footer={<Button label={t('common.confirm')} onPress={() => onConfirm(paidAt)} />}
    >
      <View>
        <AppText>{entry.description}</AppText>
        <AppText variant="title">{formatMoney(entry.amountCents)}</AppText>
      </View>
      <DateTimeField label={t(`finance.${entry.kind}.paidDate`)} value={paidAt} onChange={setPaidAt} />
    </Sheet>
  );
}
