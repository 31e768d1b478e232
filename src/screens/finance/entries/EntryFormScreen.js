import { getEntryFormSchema } from '@prumo/domain/finance';
import { getLocalDate } from '@prumo/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import DateTimeField from '../../../components/fields/DateTimeField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import FormScreen from '../../../components/FormScreen';
import useFeedback from '../../../hooks/useFeedback';
import useNow from '../../../hooks/useNow';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { createEntries, deleteEntry, updateEntry } from '../../../state/finance/thunks';
import CategoryField from '../CategoryField';
import EntryNoticeBanner from './EntryNoticeBanner';
import PaymentField from './PaymentField';
import RepeatField from './RepeatField';

/** Route parameters: `store`, and either the `entry` to edit or the `kind` of a new one. */
export default function EntryFormScreen({ navigation, route }) {
  const { store, entry, kind = entry.kind } = route.params;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  const today = getLocalDate(useNow(), store.timezone);
  const form = useSchemaForm(
    getEntryFormSchema(today),
    entry ?? { kind, description: '', amountCents: null, category: '', dueDate: today, paidAt: null, monthCount: 1 },
  );
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });

  async function submitEntry(fields) {
    await dispatch(entry ? updateEntry(entry, fields, { dismissesNotice: true }) : createEntries(store.id, fields));
    // The list behind the form may show the other filter, where the entry would seem lost.
    const filterLabel = t(`finance.${kind}.filters.${fields.paidAt ? 'paid' : 'unpaid'}`);
    showToast(t('finance.entrySaved', { filterLabel }));
    navigation.goBack();
  }

  async function submitDeletion() {
    await dispatch(deleteEntry(entry));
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
      {entry && <EntryNoticeBanner entry={entry} />}
      <FormField form={form} name="description" label={t('finance.description')} />
      <FormField form={form} name="amountCents" component={NumberField} isMoney label={t('finance.amount')} />
      <FormField form={form} name="category" component={CategoryField} storeId={store.id} kind={kind} />
      <FormField form={form} name="dueDate" component={DateTimeField} label={t('finance.dueDate')} />
      <FormField form={form} name="paidAt" component={PaymentField} kind={kind} today={today} />
      {!entry && <FormField form={form} name="monthCount" component={RepeatField} dueDate={dueDate} />}
    </FormScreen>
  );
}
