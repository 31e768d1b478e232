import { uploadCertificateSchema } from '@prumo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import Banner from '../../../components/Banner';
import FormField from '../../../components/fields/FormField';
import PasswordField from '../../../components/fields/PasswordField';
import PickerButton from '../../../components/fields/PickerButton';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useAdapters from '../../../hooks/useAdapters';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useFeedback from '../../../hooks/useFeedback';
import useFieldErrors from '../../../hooks/useFieldErrors';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { uploadCertificate } from '../../../state/invoices/thunks';

const formSchema = uploadCertificateSchema.extend({ fileName: z.string() });
const FIELD_NAMES_BY_ERROR_CODE = {
  certificate_password_wrong: 'password',
  certificate_unreadable: 'fileName',
  certificate_without_tax_id: 'fileName',
  certificate_other_company: 'fileName',
  certificate_expired: 'fileName',
};

export default function CertificateUploadScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { crashReporter, documentPicker } = useAdapters();
  const { showToast } = useFeedback();
  const { companyId, companyName } = useActiveStore();
  const form = useSchemaForm(formSchema, { fileName: null, password: '' });
  // The form clones its values, so the native file handle stays outside it.
  const [file, setFile] = useState(null);

  // The picker's copy of the file holds the company's private key, so it does not outlive this screen.
  useEffect(
    () => () => documentPicker.deleteCopies().catch(crashReporter.recordError),
    [crashReporter, documentPicker],
  );

  const [pickFile] = useAsyncAction(async () => {
    // File providers disagree on the MIME type of .pfx files.
    const [pickedFile] = await documentPicker.pickFiles({ mimeTypes: ['*/*'], isMultiple: false });
    if (!pickedFile) return;
    setFile(pickedFile);
    form.setValue('fileName', pickedFile.name, { shouldDirty: true, shouldValidate: true });
  });

  const submitCertificate = useFieldErrors(form, FIELD_NAMES_BY_ERROR_CODE, async ({ password }) => {
    await dispatch(uploadCertificate(companyId, file, password));
    showToast(t('certificates.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('certificates.add')}
      subtitle={companyName}
      form={form}
      submitLabel={t('certificates.upload')}
      onSubmit={submitCertificate}
    >
      <FormField
        form={form}
        name="fileName"
        component={PickerButton}
        icon="file-certificate-outline"
        label={t('certificates.file')}
        hint={t('certificates.fileHint')}
        placeholder={t('common.choose')}
        valueText={file?.name}
        onPress={pickFile}
      />
      <FormField form={form} name="password" component={PasswordField} label={t('certificates.password')} />
      <Banner variant="info" icon="lock-outline" message={t('certificates.privacy')} />
    </FormScreen>
  );
}
