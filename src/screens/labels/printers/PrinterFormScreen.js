import { DEFAULT_PRINTER_PORT, getModelDefaults, PRINTER_MODELS, printerSchema } from '@prumo/domain/labels';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import FormField from '../../../components/fields/FormField';
import NumberField from '../../../components/fields/NumberField';
import SelectField from '../../../components/fields/SelectField';
import SwitchField from '../../../components/fields/SwitchField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { deletePrinter, savePrinter } from '../../../state/labels/printerThunks';
import FindPrintersSheet from './FindPrintersSheet';
import MediaSizeFields from './MediaSizeFields';
import PrinterSettingsFields from './PrinterSettingsFields';
import TestLabelButton from './TestLabelButton';

const NEW_PRINTER = { name: '', model: null, host: '', port: DEFAULT_PRINTER_PORT, isWifiOnly: false };

/** Edits the route parameter `printer`, or adds a printer without it. */
export default function PrinterFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const { printer, isFirstPrinter } = route.params;
  const form = useSchemaForm(printerSchema, printer ?? { ...NEW_PRINTER, isDefault: isFirstPrinter });
  const values = useWatch({ control: form.control });
  const [isSearching, setIsSearching] = useState(false);
  const modelOptions = PRINTER_MODELS.map((value) => ({
    value,
    label: t(`printers.models.${value}.name`),
    description: t(`printers.models.${value}.examples`),
  }));

  function setFields(fields) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    Object.entries(fields).forEach(([name, value]) => form.setValue(name, value, options));
  }

  function changeModel(model) {
    if (model !== values.model) setFields({ ...getModelDefaults(model), model, answersStatus: null });
  }

  // A test label says nothing about the printer at another address.
  function changeAddress(fields) {
    const isChanged = Object.entries(fields).some(([name, value]) => value !== values[name]);
    if (isChanged) setFields({ ...fields, answersStatus: null });
  }

  function chooseFoundHost(host) {
    changeAddress({ host, port: DEFAULT_PRINTER_PORT });
    setIsSearching(false);
  }

  const deletion = printer && {
    title: t('printers.deleteTitle', { name: printer.name }),
    message: t('printers.deleteMessage', { store: store.name }),
    async onDelete() {
      await dispatch(deletePrinter(printer));
      navigation.goBack();
    },
  };

  async function submitPrinter(fields) {
    await dispatch(savePrinter(store.id, fields, printer));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(printer ? 'printers.edit' : 'printers.new')}
      subtitle={store.name}
      deletion={deletion}
      form={form}
      onSubmit={submitPrinter}
    >
      <FormField form={form} name="name" label={t('common.name')} placeholder={t('printers.namePlaceholder')} />
      <FormField
        form={form}
        name="model"
        component={SelectField}
        label={t('printers.model')}
        options={modelOptions}
        onChange={changeModel}
      />
      <FormField
        form={form}
        name="host"
        label={t('printers.host')}
        hint={t('printers.hostHint')}
        placeholder="192.168.0.50"
        keyboardType="decimal-pad"
        onChange={(host) => changeAddress({ host })}
      />
      <Button
        variant="secondary"
        isCompact
        icon="magnify"
        label={t('printers.find.title')}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && <FindPrintersSheet onChoose={chooseFoundHost} onClose={() => setIsSearching(false)} />}
      <FormField
        form={form}
        name="port"
        component={NumberField}
        label={t('printers.port')}
        keyboardType="number-pad"
        onChange={(port) => changeAddress({ port })}
      />
      {!isFirstPrinter && !printer?.isDefault && (
        <FormField form={form} name="isDefault" component={SwitchField} label={t('printers.makeDefault')} />
      )}
      {values.model && (
        <>
          <MediaSizeFields form={form} onChange={setFields} />
          <PrinterSettingsFields printer={values} onChange={setFields} />
          <TestLabelButton key={`${values.host}:${values.port}`} form={form} onChange={setFields} />
        </>
      )}
    </FormScreen>
  );
}
