import { discardFormSchema, parseLabelQuantity } from '@prumo/domain/waste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectRecord } from '../../../state/records/selectors';
import WasteQuantityFields from '../waste/WasteQuantityFields';
import WasteReasonField from '../waste/WasteReasonField';

/**
 * Asks why `containers` are discarded and, if they share a label, how much each held. Otherwise each gets the quantity
 * that its label states. `onMark` takes the arguments of `markContainers`.
 */
export default function DiscardSheet({ containers: initialContainers, isExpired, onMark, onClose }) {
  const { t } = useTranslation();
  const reduxStore = useStore();
  // A sync must not change what the user is confirming.
  const [containers] = useState(initialContainers);
  const [{ label: firstLabel }] = containers;
  const isOneLabel = containers.every(({ label }) => label.id === firstLabel.id);

  function getLabelQuantity(label) {
    const unit = selectRecord(reduxStore.getState(), 'product', label.productId)?.unit ?? null;
    return { quantity: parseLabelQuantity(label.quantity, unit), unit };
  }
  const defaultValues = { reason: isExpired ? 'expired' : null, ...getLabelQuantity(firstLabel) };
  const form = useSchemaForm(discardFormSchema, defaultValues);

  async function discardContainers(fields) {
    const addFields = (container) => ({
      ...container,
      ...fields,
      ...(!isOneLabel && getLabelQuantity(container.label)),
    });
    await onMark(containers.map(addFields), 'discarded');
    onClose();
  }

  return (
    <Sheet
      title={t('labels.discard.title', { count: containers.length })}
      footer={<Button label={t('common.confirm')} onPress={form.handleSubmit(discardContainers)} />}
      onClose={onClose}
    >
      {isOneLabel && <AppText numberOfLines={2}>{firstLabel.productName}</AppText>}
      <WasteReasonField form={form} />
      {isOneLabel && (
        <WasteQuantityFields
          form={form}
          label={t(containers.length > 1 ? 'waste.quantityEach' : 'waste.quantity')}
          productUnit={defaultValues.unit}
        />
      )}
    </Sheet>
  );
}
