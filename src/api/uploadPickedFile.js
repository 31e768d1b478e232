import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import AppError from '../utils/AppError';

/** Uploads a file from the document picker, or throws `too_large` without sending it. */
export default function uploadPickedFile(api, path, { sizeBytes, uploadPart }, textFields) {
  if (sizeBytes > MAX_FILE_BYTES) throw new AppError('too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  return api.uploadFile(path, uploadPart, textFields);
}
