import { entryFieldsSchema } from '@prumo/domain/finance';
import { getLocalDate } from '@prumo/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../components/Banner';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useNewId from '../../../hooks/useNewId';
import useNow from '../../../hooks/useNow';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { deleteEntry, saveEntry } from '../../../state/finance/thunks';
import CategoryField from '../CategoryField';
import PaymentField from './PaymentField';

/** Edits the route parameter `entry`, or creates an entry of the route parameter `kind`. */
export default function EntryFormScreen({ navigation, route }) {
  const { entry, kind = entry.kind } = route.params;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  // The entry stays in the store that the form was opened in, also if the active store changes.
  const [store] = useState(useActiveStore());
  const today = getLocalDate(useNow(), store.timezone);
  const newId = useNewId();
  const form = useSchemaForm(
    entryFieldsSchema,
    entry ?? { kind, description: '', amountCents: null, category: '', dueDate: today, paidAt: null },
  );

  async function submitEntry(fields) {
    await dispatch(saveEntry(store, entry, { ...fields, id: entry?.id ?? newId }));
    // The list behind the form may show the other filter, where the entry would seem lost.
    const filterLabel = t(`finance.${kind}.filters.${fields.paidAt ? 'paid' : 'unpaid'}`);
    showToast(t('finance.entrySaved', { filterLabel }));
    navigation.goBack();
  }

  async function submitDeletion() {
    await dispatch(deleteEntry(store, entry));
    navigation.goBack();
  }

  const deletion = entry && {
    title: t('finance.deleteTitle'),
    message: t('finance.deleteMessage', { description: entry.description }),
    onDelete: submitDeletion,
  };

  return (
    <FormScreen
      title={t(`finance.${kind}.${entry ? 'name' : 'newTitle'}`)}
      subtitle={store.name}
      form={form}
      onSubmit={submitEntry}
      deletion={deletion}
    >
      {entry?.isInvoiceCancelled && <Banner variant="error" message={t('finance.invoiceCancelledMessage')} />}
      <FormField form={form} name="description" label={t('finance.description')} />
      <FormField form={form} name="amountCents" component={NumberField} isMoney label={t('finance.amount')} />
      <FormField form={form} name="category" component={CategoryField} kind={kind} />
      <FormField form={form} name="dueDate" component={DateTimeField} label={t('finance.dueDate')} />
      <FormField form={form} name="paidAt" component={PaymentField} kind={kind} today={today} />
    </FormScreen>
  );
}
