import { canStoreOwnInvoice } from '@prumo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import useFeedback from '../../../hooks/useFeedback';
import { moveInvoice } from '../../../state/invoices/thunks';
import { selectStores } from '../../../state/scope/selectors';

/** Renders nothing unless another of the user's stores can own `invoice`. */
export default function MoveInvoiceButton({ invoice, companyId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const targetStores = useSelector(selectStores).filter(
    (store) => store.companyId === companyId && store.id !== invoice.storeId && canStoreOwnInvoice(invoice, store),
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
          options={targetStores.map((store) => ({ value: store.id, label: store.name }))}
          onChange={moveToStore}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
