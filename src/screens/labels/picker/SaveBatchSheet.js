import { sortByName } from '@prumo/domain/input';
import { countCopies, savedBatchSchema } from '@prumo/domain/labels';
import { isSameName } from '@prumo/domain/products';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import FormField from '../../../components/fields/FormField';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import Sheet from '../../../components/Sheet';
import useFeedback from '../../../hooks/useFeedback';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { deleteSavedBatch, saveDraftsAsBatch } from '../../../state/labels/draftThunks';
import { selectSavedBatches } from '../../../state/labels/selectors';

const nameFormSchema = savedBatchSchema.pick({ name: true });

/** Saves the chosen labels as a new batch or in place of a saved one, and deletes saved batches. */
export default function SaveBatchSheet({ storeId, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation, showToast } = useFeedback();
  const batches = useSelector((state) => selectSavedBatches(state, storeId));
  const form = useSchemaForm(nameFormSchema, { name: '' });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const isReplacing = batches.some((batch) => isSameName(batch.name, typedName));

  async function saveBatch({ name }) {
    await dispatch(saveDraftsAsBatch(storeId, name));
    onClose();
    showToast(t('labels.batches.saved', { name }));
  }

  async function deleteBatch(batch) {
    onClose();
    const title = t('labels.batches.deleteTitle', { name: batch.name });
    if (await requestConfirmation({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      await dispatch(deleteSavedBatch(batch));
    }
  }

  return (
    <Sheet
      title={t('labels.batches.save')}
      footer={
        <Button
          label={t(isReplacing ? 'labels.batches.replace' : 'common.save')}
          onPress={form.handleSubmit(saveBatch)}
        />
      }
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('labels.batches.namePlaceholder')}
        hint={t('labels.batches.hint')}
      />
      {batches.length > 0 && <SectionTitle>{t('labels.batches.title')}</SectionTitle>}
      {sortByName(batches).map((batch) => (
        <Row key={batch.id}>
          <Fill>
            <ListRow
              title={batch.name}
              subtitle={t('labels.copyCount', { count: countCopies(batch.items) })}
              trailingIcon={null}
              onPress={() => form.setValue('name', batch.name)}
            />
          </Fill>
          <IconButton
            icon="trash-can-outline"
            label={t('labels.removeNamed', { name: batch.name })}
            onPress={() => deleteBatch(batch)}
          />
        </Row>
      ))}
    </Sheet>
  );
}
