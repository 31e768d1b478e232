import { getPayablesSchema, listPayableInstallments, needsDueDate } from '@prumo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import FormScreen from '../../../components/FormScreen';
import useFeedback from '../../../hooks/useFeedback';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { convertInvoice } from '../../../state/invoices/thunks';
import CategoryField from '../CategoryField';
import InstallmentList from './InstallmentList';
import useRouteInvoice from './useRouteInvoice';

export default function InvoicePayablesScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { store } = route.params;
  const invoice = useRouteInvoice();
  const form = useSchemaForm(getPayablesSchema(invoice), { category: '', dueDate: null });
  const payables = listPayableInstallments(invoice, useWatch({ control: form.control, name: 'dueDate' }));
  const count = payables.length;

  async function createPayables(fields) {
    await dispatch(convertInvoice(invoice, fields));
    showToast(t('invoices.payablesSaved', { count }));
    navigation.popToTop();
  }

  return (
    <FormScreen
      title={t('invoices.convert')}
      subtitle={store.name}
      form={form}
      submitLabel={t('invoices.createPayables', { count })}
      onSubmit={createPayables}
    >
      <AppText variant="heading">{invoice.issuerName}</AppText>
      <FormField form={form} name="category" component={CategoryField} storeId={store.id} />
      {needsDueDate(invoice) && (
        <FormField
          form={form}
          name="dueDate"
          component={DateTimeField}
          label={t('invoices.dueDate')}
          hint={t('invoices.dueDateHint')}
        />
      )}
      <InstallmentList title={t('invoices.payables', { count })} installments={payables} />
    </FormScreen>
  );
}
