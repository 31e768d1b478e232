import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import multer from 'multer';
import { BadRequestError, PayloadTooLargeError } from './errors.js';
import { reserveUploadMemory } from './uploadMemory.js';

const parseMultipart = multer({
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  // The whole file is kept in memory, so pausing the socket after each chunk would only cost time.
  highWaterMark: MAX_FILE_BYTES,
  fileHwm: MAX_FILE_BYTES,
}).single('file');

/** Middleware that reads the multipart field `file` into `request.file.buffer`. Place it after authorization. */
export function readUploadedFile(request, response, next) {
  reserveUploadMemory(request, response);
  parseMultipart(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') return next(new PayloadTooLargeError(MAX_FILE_BYTES));
    if (error) return next(new BadRequestError('invalid_input', `Malformed multipart body: ${error.message}`));
    if (!request.file) return next(new BadRequestError('invalid_input', 'Multipart field "file" is required'));
    next();
  });
}
