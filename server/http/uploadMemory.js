// An upload is held in memory until its response, so this process admits uploads by their declared size.
import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import { UnavailableError } from './errors.js';

const MAX_USER_BYTES = 4 * MAX_FILE_BYTES;
const MAX_COMPANY_BYTES = 8 * MAX_FILE_BYTES;
const MAX_PROCESS_BYTES = 20 * MAX_FILE_BYTES;
// What a company can still send, a few photos at a time, when others have used up MAX_PROCESS_BYTES.
const GUARANTEED_COMPANY_BYTES = 1024 * 1024;
// The buffers of the socket and the parser, however small the file.
const MIN_UPLOAD_BYTES = 64 * 1024;

const activeUploads = new Set();

const sumBytes = (uploads) => uploads.reduce((total, upload) => total + upload.byteCount, 0);

function isWithinLimits(newUpload) {
  const uploads = [...activeUploads, newUpload];
  const userBytes = sumBytes(uploads.filter(({ userId }) => userId === newUpload.userId));
  const companyBytes = sumBytes(uploads.filter(({ companyId }) => companyId === newUpload.companyId));
  const maxCompanyBytes = sumBytes(uploads) <= MAX_PROCESS_BYTES ? MAX_COMPANY_BYTES : GUARANTEED_COMPANY_BYTES;
  return userBytes <= MAX_USER_BYTES && companyBytes <= maxCompanyBytes;
}

/** Counts the body of `request` against the limits until `response` closes, or throws 503. */
export function reserveUploadMemory(request, response) {
  if (response.closed) return;
  const declaredBytes = Number(request.get('Content-Length') ?? MAX_FILE_BYTES);
  const byteCount = Math.min(Math.max(declaredBytes, MIN_UPLOAD_BYTES), MAX_FILE_BYTES);
  const upload = { userId: request.member.userId, companyId: request.member.companyId, byteCount };
  if (!isWithinLimits(upload)) throw new UnavailableError('Too many uploads are in progress');

  activeUploads.add(upload);
  response.once('close', () => activeUploads.delete(upload));
}
