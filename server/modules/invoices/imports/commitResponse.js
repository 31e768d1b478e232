import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { IMPORT_INTERVAL_MS } from '@prumo/domain/invoices';
import { addMilliseconds } from '@prumo/domain/time';
import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import { runTransaction } from '../../../database/pool.js';
import { insertRow, updateRow } from '../../../database/rows.js';
import { BadRequestError } from '../../../http/errors.js';
import { saveDocumentFile } from '../documents/files.js';
import { parseDocument } from '../documents/parseDocument.js';
import { saveDocument } from '../documents/saveDocument.js';

async function decompressDocument(gzipBytes) {
  try {
    return await promisify(gunzip)(gzipBytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    throw new BadRequestError('invoice_xml_malformed', `The document cannot be decompressed: ${error.message}`);
  }
}

async function saveUnreadableDocument({ mediaStorage, clock, logger }, client, feed, { nsu, gzipBytes }, error) {
  const mediaKey = await saveDocumentFile(mediaStorage, feed.companyId, gzipBytes, 'xml.gz');
  const fields = { companyId: feed.companyId, feedId: feed.id, mediaKey, nsu, errorMessage: error.message };
  await insertRow(client, 'unreadable_documents', { ...fields, createdAt: clock.now() });
  logger.warn(fields, 'SEFAZ delivered an unreadable document');
}

async function saveDeliveredDocument(dependencies, client, feed, deliveredDocument) {
  try {
    const document = parseDocument(await decompressDocument(deliveredDocument.gzipBytes));
    if (document.kind === 'otherEvent') return;
    // A summary names no recipient, and SEFAZ delivers it to the recipient only.
    const recipientTaxId = document.kind === 'summary' ? feed.taxId : document.recipientTaxId;
    await saveDocument(dependencies, client, { ...document, recipientTaxId }, { store: feed.store, uploader: null });
  } catch (error) {
    // A database or storage failure rolls back the cursor instead, so that the batch is fetched again.
    if (!(error instanceof BadRequestError)) throw error;
    await saveUnreadableDocument(dependencies, client, feed, deliveredDocument, error);
  }
}

/** Saves a response's `documents` with the feed's new `cursor` and `problem` in one transaction. Returns the feed. */
export function commitResponse(dependencies, feed, documents, { cursor, problem }) {
  const now = dependencies.clock.now();
  return runTransaction(dependencies.pool, async (client) => {
    for (const document of documents) {
      await saveDeliveredDocument(dependencies, client, feed, document);
    }
    const row = await updateRow(client, 'invoice_feeds', feed.id, {
      cursor,
      problem,
      lastImportedAt: problem ? undefined : now,
      nextImportAt: addMilliseconds(now, IMPORT_INTERVAL_MS),
    });
    return { ...feed, ...row };
  });
}
