import { detectDocumentMimeType, DOCUMENT_MIME_TYPES, getFileExtension } from '@prumo/domain/documents';
import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import AppError from '../../utils/AppError';
import { getPhotoPath } from '../photos/files';
import { enqueueOperations } from '../queue/thunks';
import { getDownloadPath } from './files';
import { buildFileUploadOperation, documentOperations } from './operations';

// A file name is limited to 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

export const deleteDocument = documentOperations.deleteRecord;

const readBytes = async (uploadPart) => new Uint8Array(await uploadPart.arrayBuffer());

/** Lets the user choose a file, keeps it beside the captured photos, and returns `{fileKey, mimeType}` or null. */
export function pickDocumentFile() {
  return async (dispatch, getState, { adapters, userId }) => {
    const [file] = await adapters.documentPicker.pickFiles({ mimeTypes: DOCUMENT_MIME_TYPES, isMultiple: false });
    if (!file) return null;
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw new AppError('document_too_large', `The file has ${file.sizeBytes} bytes, over ${MAX_FILE_BYTES}`);
    }
    const bytes = await readBytes(file.uploadPart);
    const mimeType = detectDocumentMimeType(bytes);
    if (!mimeType) throw new AppError('invalid_document_file', 'The file is not a PDF, JPEG or PNG');

    const fileKey = adapters.crypto.createUuid();
    await adapters.photoFiles.saveBytes(getPhotoPath(userId, fileKey), bytes);
    return { fileKey, mimeType };
  };
}

/** Queues the document, after its `file` if that is new. A new file also counts as downloaded. */
export function saveDocument(previousDocument, { file, ...fields }) {
  return async (dispatch, getState, { adapters: { crypto, photoFiles }, userId }) => {
    const { fileKey, mimeType } = file;
    const id = previousDocument?.id ?? crypto.createUuid();
    const options = { id, localFields: { mimeType }, dependencyIds: [fileKey] };
    const operations = [documentOperations.buildSaveOperation(previousDocument, { ...fields, fileKey }, options)];
    if (fileKey !== previousDocument?.fileKey) {
      const bytes = await readBytes(await photoFiles.getUploadPart(getPhotoPath(userId, fileKey)));
      await photoFiles.saveBytes(getDownloadPath(userId, file), bytes);
      operations.unshift(
        buildFileUploadOperation({ id: fileKey, storeId: fields.storeId, documentId: id, name: fields.name }),
      );
    }
    await dispatch(enqueueOperations(operations));
  };
}

/** Returns the URI of the document's file on this device, which it first downloads if necessary. */
export function downloadDocument(document) {
  return async (dispatch, getState, { adapters: { photoFiles }, api, userId }) => {
    const path = getDownloadPath(userId, document);
    if (!photoFiles.hasFile(path))
      await photoFiles.saveBytes(path, await api.downloadFile(`/document-files/${document.fileKey}`));
    return photoFiles.getUri(path);
  };
}

/** Returns the downloaded file as the `sharing` adapter takes it. */
function prepareFile(document) {
  return async (dispatch) => {
    const { name, mimeType } = document;
    const fileName = `${name.slice(0, MAX_FILE_NAME_LENGTH)}.${getFileExtension(mimeType)}`;
    return { uri: await dispatch(downloadDocument(document)), fileName, mimeType };
  };
}

export function openInSystemViewer(document) {
  return async (dispatch, getState, { adapters }) =>
    adapters.sharing.viewStoredFile(await dispatch(prepareFile(document)));
}

export function shareDocument(document) {
  return async (dispatch, getState, { adapters }) =>
    adapters.sharing.shareStoredFile(await dispatch(prepareFile(document)));
}
