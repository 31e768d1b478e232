import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import multer from 'multer';
import { BadRequestError, PayloadTooLargeError } from './errors.js';
import { reserveUploadMemory } from './uploadMemory.js';

// multer's own memory storage keeps a file's chunks beside their copy until the response. That doubles an upload's
// memory, and makes V8 collect the whole heap every few dozen photos.
const storage = {
  _handleFile(request, { stream }, callback) {
    const chunks = [];
    stream.on('data', (chunk) => chunks.push(chunk));
    stream.on('end', () => callback(null, { buffer: Buffer.concat(chunks.splice(0)) }));
  },
  _removeFile: (request, file, callback) => callback(null),
};
const limits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 1024 };
const parseMultipart = multer({ storage, limits }).single('file');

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
