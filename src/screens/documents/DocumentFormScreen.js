import { pickFields } from '@prumo/domain/collections';
import { DOCUMENT_KINDS, DOCUMENT_REMINDER_DAY_COUNT, documentFormSchema } from '@prumo/domain/documents';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ChipsField from '../../components/fields/ChipsField';
import DateTimeField from '../../components/fields/DateTimeField';
import FormField from '../../components/fields/FormField';
import SwitchField from '../../components/fields/SwitchField';
import FormScreen from '../../components/FormScreen';
import useSchemaForm from '../../hooks/useSchemaForm';
import { deleteDocument, saveDocument } from '../../state/documents/thunks';
import DocumentFileField from './DocumentFileField';

/** Route parameters: `store`, and the `document` to edit, or none for a new one. */
export default function DocumentFormScreen({ navigation, route }) {
  const { store, document } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getDefaultName = (kind) => (kind === 'other' ? '' : t(`documents.kinds.${kind}`));
  const savedFile = document ? pickFields(document, ['fileKey', 'mimeType']) : null;
  const form = useSchemaForm(documentFormSchema, {
    ...(document ?? { kind: DOCUMENT_KINDS[0], name: getDefaultName(DOCUMENT_KINDS[0]), expiryDate: null }),
    hasNoExpiry: document?.expiryDate === null,
    file: savedFile,
  });
  const { kind, name, hasNoExpiry } = useWatch({ control: form.control });

  function changeKind(nextKind) {
    if (name === getDefaultName(kind)) form.setValue('name', getDefaultName(nextKind));
    form.setValue('kind', nextKind, { shouldDirty: true });
  }

  async function saveFields(fields) {
    await dispatch(saveDocument(document, { ...fields, storeId: store.id }));
    navigation.goBack();
  }

  async function removeDocument() {
    await dispatch(deleteDocument(document));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(document ? 'documents.edit' : 'documents.new')}
      subtitle={store.name}
      form={form}
      onSubmit={saveFields}
      deletion={
        document && {
          title: t('documents.deleteTitle'),
          message: t('documents.deleteMessage'),
          onDelete: removeDocument,
        }
      }
    >
      <ChipsField
        label={t('documents.kind')}
        options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`documents.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <FormField form={form} name="name" label={t('common.name')} />
      <FormField form={form} name="file" component={DocumentFileField} savedFile={savedFile} />
      {!hasNoExpiry && (
        <FormField
          form={form}
          name="expiryDate"
          component={DateTimeField}
          label={t('documents.expiryDate')}
          hint={t('documents.expiryHint', { dayCount: DOCUMENT_REMINDER_DAY_COUNT })}
        />
      )}
      <FormField form={form} name="hasNoExpiry" component={SwitchField} label={t('documents.noExpiry')} />
    </FormScreen>
  );
}
