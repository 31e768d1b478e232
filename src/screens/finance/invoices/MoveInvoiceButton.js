import { canStoreOwnInvoice } from '@prumo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useFeedback from '../../../hooks/useFeedback';
import { moveInvoice } from '../../../state/invoices/thunks';
import buildRecordOptions from '../../../utils/buildRecordOptions';

/** Renders nothing unless another of the user's stores can own `invoice`. */
export default function MoveInvoiceButton({ invoice }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const targetStores = useCompanyStores().filter(
    (store) => store.id !== invoice.storeId && canStoreOwnInvoice(invoice, store),
  );

  async function moveToStore(storeId) {
    const targetStore = targetStores.find((store) => store.id === storeId);
    await dispatch(moveInvoice(invoice, storeId));
    showToast(t('invoices.moved', { storeName: targetStore.name }));
    navigation.goBack();
  }

  if (targetStores.length === 0) return null;
  return (
    <>
      <Button variant="text" icon="swap-horizontal" label={t('invoices.move')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('invoices.move')}
          options={buildRecordOptions(targetStores)}
          onChange={moveToStore}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
