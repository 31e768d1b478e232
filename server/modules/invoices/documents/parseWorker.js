import { BadRequestError } from '../../../http/errors.js';
import { parseDocument } from './parseDocument.js';

/** Returns `{document}` or `{rejection}`, because an error loses its class and fields between threads. */
export default function tryParseDocument(xmlBytes) {
  try {
    return { document: parseDocument(xmlBytes) };
  } catch (error) {
    if (!(error instanceof BadRequestError)) throw error;
    return { rejection: { code: error.code, message: error.message, details: error.details } };
  }
}
