import {
  createDraftSchema,
  FIRST_HANDLINGS,
  listLabelStorageChoices,
  resolveDraft,
  shelfLifeSchema,
} from '@prumo/domain/labels';
import { getShelfLifeMinutes } from '@prumo/domain/products';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import ShelfLifeField from '../../../components/fields/ShelfLifeField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useNow from '../../../hooks/useNow';
import useRuntime from '../../../hooks/useRuntime';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { saveDrafts } from '../../../state/labels/draftThunks';
import { selectStockedProducts } from '../../../state/products/selectors';
import { formatStorageMethod } from '../../../utils/formatShelfLife';
import DraftPreview from '../printing/DraftPreview';
import OptionalLabelFields from './OptionalLabelFields';
import PreparedAtField from './PreparedAtField';
import useDrafts from './useDrafts';

/**
 * Edits the route parameter `draft` and puts it in the next print job. Choosing another storage method for a product's
 * chosen labels adds labels beside them.
 */
export default function LabelFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { correctedClock } = useRuntime();
  const now = useNow();
  const { id: storeId, name: storeName, timezone } = useActiveStore();
  const { draft } = route.params;
  const { getCurrentDraft, getMaxCopyCount } = useDrafts();
  const product = useSelector((state) => selectStockedProducts(state, storeId)).find(
    ({ id }) => id === draft.productId,
  );
  const storageChoices = listLabelStorageChoices(product);
  const hasDraftMethod = storageChoices.includes(draft.storageMethod);
  const [storageMethod, setStorageMethod] = useState(
    hasDraftMethod ? draft.storageMethod : product.defaultStorageMethod,
  );
  const keepsDraft = Boolean(draft.id && product) && hasDraftMethod && storageMethod !== draft.storageMethod;
  const identity = keepsDraft ? {} : { id: draft.id, batchId: draft.batchId };

  const form = useSchemaForm(
    createDraftSchema({ product, maxCopyCount: getMaxCopyCount(identity), timezone, getNow: correctedClock.now }),
    { ...getCurrentDraft({ ...draft, storageMethod }), productId: product?.id ?? null },
  );
  const values = useWatch({ control: form.control });
  const hasShelfLife = shelfLifeSchema.safeParse(values.shelfLifeMinutes).success;
  const getProductMinutes = (method) => (product ? getShelfLifeMinutes(product, method) : 0);
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  function changeStorageMethod(method) {
    if (method === storageMethod) return;
    setStorageMethod(method);
    setField('storageMethod', method);
    if (getProductMinutes(method)) setField('shelfLifeMinutes', getProductMinutes(method));
  }

  function saveDraft(fields) {
    const followsProduct = fields.shelfLifeMinutes === getProductMinutes(storageMethod);
    dispatch(saveDrafts(storeId, [{ ...fields, ...identity, ...(followsProduct && { shelfLifeMinutes: null }) }]));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={product?.name ?? t('labels.form.title')}
      subtitle={storeName}
      form={form}
      submitLabel={t('labels.form.submit')}
      onSubmit={saveDraft}
    >
      {!product && <FormField form={form} name="productName" label={t('labels.form.productName')} />}
      {storageChoices.some(Boolean) && (
        <ChipsField
          label={t('labels.form.storageMethod')}
          options={storageChoices.map((value) => ({ value, label: formatStorageMethod(t, value) }))}
          value={storageMethod}
          onChange={changeStorageMethod}
        />
      )}
      {keepsDraft && (
        <Banner
          variant="info"
          message={t('labels.form.keepsDraft', {
            count: draft.copyCount,
            method: formatStorageMethod(t, draft.storageMethod),
          })}
        />
      )}
      <FormField form={form} name="shelfLifeMinutes" component={ShelfLifeField} />
      {storageMethod !== 'thawing' && (
        <FormField
          form={form}
          name="handling"
          component={ChipsField}
          options={FIRST_HANDLINGS.map((value) => ({ value, label: t(`labels.handlings.${value}`) }))}
        />
      )}
      <FormField form={form} name="preparedAt" component={PreparedAtField} now={now} timezone={timezone} />
      {hasShelfLife && resolveDraft(values, now, timezone).expiresAt <= now && (
        <Banner message={t('labels.form.alreadyExpired')} />
      )}
      {hasShelfLife && <DraftPreview draft={values} now={now} />}
      <FormField
        form={form}
        name="copyCount"
        component={NumberField}
        label={t('labels.form.copyCount')}
        keyboardType="number-pad"
      />
      <OptionalLabelFields form={form} />
    </FormScreen>
  );
}
