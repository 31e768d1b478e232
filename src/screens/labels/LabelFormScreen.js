import {
  countCopies,
  createDraftSchema,
  getShelfLifeMinutes,
  listStorageChoices,
  MAX_BATCH_LABEL_COUNT,
  resolveDraft,
  shelfLifeSchema,
} from '@prumo/domain/labels';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChipsField from '../../components/fields/ChipsField';
import DateTimeField from '../../components/fields/DateTimeField';
import FormField from '../../components/fields/FormField';
import NumberField from '../../components/fields/NumberField';
import ShelfLifeField from '../../components/fields/ShelfLifeField';
import FormScreen from '../../components/FormScreen';
import SectionTitle from '../../components/SectionTitle';
import useActiveStore from '../../hooks/useActiveStore';
import useList from '../../hooks/useList';
import useNow from '../../hooks/useNow';
import useRuntime from '../../hooks/useRuntime';
import useSchemaForm from '../../hooks/useSchemaForm';
import { draftChanged, selectDrafts } from '../../state/labels/slice';
import { getProductsSource } from '../../state/products/sources';
import DraftPreview from './DraftPreview';
import PreparedAtField from './PreparedAtField';

/** Edits the route parameter `draft` and puts it in the next print job. */
export default function LabelFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { correctedClock } = useRuntime();
  const now = useNow();
  const store = useActiveStore();
  const { draft } = route.params;
  const product = useList(getProductsSource(store.id)).records.find(({ id }) => id === draft.productId);
  const otherDrafts = useSelector((state) => selectDrafts(state, store.id)).filter(({ id }) => id !== draft.id);
  const maxCopyCount = MAX_BATCH_LABEL_COUNT - countCopies(otherDrafts);
  const form = useSchemaForm(
    createDraftSchema({ product, maxCopyCount, timezone: store.timezone, getNow: correctedClock.now }),
    draft,
  );
  const values = useWatch({ control: form.control });
  const hasShelfLife = shelfLifeSchema.safeParse(values.shelfLifeMinutes).success;
  const isExpired = hasShelfLife && resolveDraft(values, now, store.timezone).expiresAt <= now;

  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const storageOptions = listStorageChoices(product).map((value) => ({
    value,
    label: t(value ? `storageMethods.${value}` : 'labels.form.noStorageMethod'),
  }));

  function changeStorageMethod(storageMethod) {
    setField('storageMethod', storageMethod);
    const shelfLifeMinutes = product && getShelfLifeMinutes(product, storageMethod);
    if (shelfLifeMinutes && shelfLifeMinutes !== getShelfLifeMinutes(product, values.storageMethod)) {
      setField('shelfLifeMinutes', shelfLifeMinutes);
    }
  }

  function saveDraft(fields) {
    dispatch(draftChanged({ storeId: store.id, draft: fields }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={product?.name ?? t('labels.form.title')}
      subtitle={store.name}
      form={form}
      submitLabel={t('labels.form.submit')}
      onSubmit={saveDraft}
    >
      {!product && <FormField form={form} name="productName" label={t('labels.form.productName')} />}
      <ChipsField
        label={t('labels.form.storageMethod')}
        options={storageOptions}
        value={values.storageMethod}
        onChange={changeStorageMethod}
      />
      <FormField form={form} name="shelfLifeMinutes" component={ShelfLifeField} />
      <FormField form={form} name="preparedAt" component={PreparedAtField} now={now} timezone={store.timezone} />
      {isExpired && <Banner message={t('labels.form.alreadyExpired')} />}
      {hasShelfLife && <DraftPreview draft={values} now={now} />}
      <FormField
        form={form}
        name="copyCount"
        component={NumberField}
        label={t('labels.form.copyCount')}
        keyboardType="number-pad"
      />

      <SectionTitle>{t('labels.form.optional')}</SectionTitle>
      {['quantity', 'brand', 'lot'].map((name) => (
        <FormField key={name} form={form} name={name} label={t(`labels.form.${name}`)} isOptional />
      ))}
      <FormField
        form={form}
        name="manufacturerExpiryDate"
        component={DateTimeField}
        label={t('labels.form.manufacturerExpiry')}
        hint={t('labels.form.manufacturerExpiryHint')}
      />
      {values.manufacturerExpiryDate && (
        <Button
          variant="text"
          isCompact
          label={t('labels.form.removeDate')}
          onPress={() => setField('manufacturerExpiryDate', null)}
        />
      )}
    </FormScreen>
  );
}
