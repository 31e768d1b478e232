import { getFileExtension } from '@prumo/domain/documents';

export const getDownloadDirectory = (userId) => `store-documents/${userId}`;

export function getDownloadPath(userId, { fileKey, mimeType }) {
  return `${getDownloadDirectory(userId)}/${fileKey}.${getFileExtension(mimeType)}`;
}
