import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from '@prumo/domain/documents';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PhotoField from '../../forms/PhotoField';
import { pickDocumentFile } from '../../state/documents/thunks';

/** Takes a photo or picks a file. `value` is `{fileKey, mimeType}` or null, and `savedFile` the document's current one. */
export default function DocumentFileField({ value, savedFile, onChange, error }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isNew = value?.fileKey !== savedFile?.fileKey;
  const isNewPicture = isNew && value.mimeType !== PDF_MIME_TYPE;

  async function pickFile() {
    const file = await dispatch(pickDocumentFile());
    if (file) onChange(file);
  }

  return (
    <PhotoField
      label={t('documents.file')}
      hint={t('documents.fileHint')}
      error={error}
      value={isNewPicture ? value.fileKey : null}
      onChange={(fileKey) => onChange(fileKey ? { fileKey, mimeType: JPEG_MIME_TYPE } : savedFile)}
    >
      {value && !isNewPicture && (
        <Banner variant="info" icon="paperclip" message={t(isNew ? 'documents.pdfAttached' : 'documents.fileKept')} />
      )}
      <Button
        variant="secondary"
        isCompact
        icon="file-upload-outline"
        label={t('documents.chooseFile')}
        onPress={pickFile}
      />
    </PhotoField>
  );
}
