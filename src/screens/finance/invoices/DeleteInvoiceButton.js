import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import useFeedback from '../../../hooks/useFeedback';
import { deleteInvoice } from '../../../state/invoices/thunks';

export default function DeleteInvoiceButton({ invoice }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  async function confirmDeletion() {
    const confirmation = {
      title: t('invoices.deleteTitle'),
      message: t('invoices.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(confirmation))) return;
    await dispatch(deleteInvoice(invoice));
    navigation.goBack();
  }

  return <Button variant="danger" isCompact label={t('invoices.delete')} onPress={confirmDeletion} />;
}
