import { updateStoreSchema } from '@prumo/domain/stores';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import useFeedback from '../../hooks/useFeedback';
import useFormatters from '../../hooks/useFormatters';
import useSchemaForm from '../../hooks/useSchemaForm';
import { deleteStore, updateStore } from '../../state/stores/thunks';
import ClosedDatesField from './ClosedDatesField';
import DeleteStoreSheet from './DeleteStoreSheet';
import PositionFields from './PositionFields';
import StoreFields from './StoreFields';

export default function EditStoreScreen({ navigation, route }) {
  const { store } = route.params;
  const { t } = useTranslation();
  const { formatTaxId } = useFormatters();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  const form = useSchemaForm(updateStoreSchema, { ...store, taxId: store.taxId && formatTaxId(store.taxId) });
  const [isDeleting, setIsDeleting] = useState(false);
  const isOwner = store.role === 'owner';
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('stores.delete.title'),
    onPress: () => setIsDeleting(true),
  };

  async function saveStore(fields) {
    await dispatch(updateStore(store, fields));
    navigation.goBack();
  }

  async function confirmDeletion() {
    await dispatch(deleteStore(store));
    showToast(t('stores.delete.done', { name: store.name }));
    // Deleting the active store has already closed this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      title={t('stores.form.editTitle')}
      subtitle={store.name}
      headerActions={isOwner ? [deleteAction] : []}
      form={form}
      asksBeforeLeaving={!isDeleting}
      onSubmit={saveStore}
    >
      <StoreFields form={form} isTaxIdLocked={!isOwner} />
      <FormField form={form} name="closedDates" component={ClosedDatesField} timezone={store.timezone} />
      <PositionFields form={form} />
      {isDeleting && (
        <DeleteStoreSheet store={store} onConfirm={confirmDeletion} onClose={() => setIsDeleting(false)} />
      )}
    </FormScreen>
  );
}
