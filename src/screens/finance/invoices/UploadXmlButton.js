import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import useAdapters from '../../../hooks/useAdapters';
import { uploadInvoiceFiles } from '../../../state/invoices/thunks';
import UploadResultSheet from './UploadResultSheet';

// Android reports XML saved from some messaging and mail apps as application/octet-stream.
const XML_MIME_TYPES = ['text/xml', 'application/xml', 'application/octet-stream'];

export default function UploadXmlButton({ store }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { documentPicker } = useAdapters();
  const [results, setResults] = useState(null);

  async function pickAndUploadFiles() {
    const files = await documentPicker.pickFiles({ mimeTypes: XML_MIME_TYPES, isMultiple: true });
    if (files.length > 0) setResults(await dispatch(uploadInvoiceFiles(store.id, files)));
  }

  return (
    <>
      <Button variant="secondary" icon="upload" label={t('invoices.uploadXml')} onPress={pickAndUploadFiles} />
      {results && <UploadResultSheet results={results} onClose={() => setResults(null)} />}
    </>
  );
}
