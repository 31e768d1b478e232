import { createRelabelDraft, createRelabelSchema } from '@prumo/domain/labels';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import ShelfLifeField from '../../../components/fields/ShelfLifeField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useNow from '../../../hooks/useNow';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { relabelContainer } from '../../../state/labels/labelThunks';
import { selectStoreProductsById } from '../../../state/products/selectors';
import formatContainerName from '../formatContainerName';
import DraftPreview from '../printing/DraftPreview';
import PrintJobSheet from '../printing/PrintJobSheet';
import useDraftConfirmation from '../printing/useDraftConfirmation';
import usePrintJob from '../printing/usePrintJob';

/** Prints the label that the route's `container` gets for the route's `handling`, and closes its old one. */
export default function RelabelScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const now = useNow();
  const { container, handling } = route.params;
  const { label: source, copyNumber } = container;
  const product = useSelector((state) => selectStoreProductsById(state, store.id).get(source.productId));
  const printJob = usePrintJob(store, { onEnd: navigation.goBack });
  const confirmDrafts = useDraftConfirmation();
  const [isRecorded, setIsRecorded] = useState(false);

  const initialDraft = createRelabelDraft(source, handling, product);
  const schema = createRelabelSchema(initialDraft, product);
  const form = useSchemaForm(schema, initialDraft);
  const { data: values } = schema.safeParse(useWatch({ control: form.control }));

  async function printLabel(fields) {
    const draft = { ...initialDraft, ...fields };
    if (isRecorded || !(await confirmDrafts([draft]))) return;
    const labels = await dispatch(relabelContainer(store, container, draft));
    setIsRecorded(true);
    await printJob.sendLabels(labels);
  }

  return (
    <FormScreen
      title={t(`labels.relabel.actions.${handling}`)}
      subtitle={formatContainerName(source, copyNumber)}
      form={form}
      asksBeforeLeaving={!isRecorded}
      submitLabel={values ? t('labels.printCount', { count: values.copyCount }) : t('labels.printLabels')}
      onSubmit={printLabel}
    >
      <AppText variant="caption">{t(`labels.relabel.hints.${handling}`)}</AppText>
      {handling !== 'portioned' && (
        <FormField
          form={form}
          name="shelfLifeMinutes"
          component={ShelfLifeField}
          hint={!initialDraft.shelfLifeMinutes && t('labels.relabel.noShelfLife')}
        />
      )}
      <FormField
        form={form}
        name="copyCount"
        component={NumberField}
        label={t('labels.form.copyCount')}
        keyboardType="number-pad"
      />
      <FormField form={form} name="quantity" label={t('labels.form.quantity')} isOptional />
      {values && <DraftPreview draft={{ ...initialDraft, ...values }} now={now} />}
      <PrintJobSheet printJob={printJob} />
    </FormScreen>
  );
}
