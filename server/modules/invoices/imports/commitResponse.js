import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { IMPORT_INTERVAL_MS } from '@prumo/domain/invoices';
import { addMilliseconds } from '@prumo/domain/time';
import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import pLimit from 'p-limit';
import { runTransaction } from '../../../database/pool.js';
import { insertRow, updateRow } from '../../../database/rows.js';
import { BadRequestError } from '../../../http/errors.js';
import { saveDocumentFile } from '../documents/files.js';
import { parseInWorker } from '../documents/parseInWorker.js';
import { saveDocument } from '../documents/saveDocument.js';

// Many feeds wait for SEFAZ at once, but few save at once, which leaves the database pool to requests.
const limitCommits = pLimit(2);

async function decompressDocument(gzipBytes) {
  try {
    return await promisify(gunzip)(gzipBytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    throw new BadRequestError('invoice_xml_malformed', `The document cannot be decompressed: ${error.message}`);
  }
}

async function saveUnreadableDocument({ mediaStorage, clock, logger }, client, feed, { nsu, gzipBytes, error }) {
  const mediaKey = await saveDocumentFile(mediaStorage, feed.companyId, gzipBytes, 'xml.gz');
  const fields = { companyId: feed.companyId, feedId: feed.id, mediaKey, nsu, errorMessage: error.message };
  await insertRow(client, 'unreadable_documents', { ...fields, createdAt: clock.now() });
  logger.warn(fields, 'SEFAZ delivered an unreadable document');
}

/** Returns `delivery` with its parsed `document`, or with the `error` that makes it unreadable. */
async function parseDelivery(delivery) {
  try {
    return { ...delivery, document: await parseInWorker(await decompressDocument(delivery.gzipBytes)) };
  } catch (error) {
    // Any other failure leaves the cursor unchanged, so that the batch is fetched again.
    if (!(error instanceof BadRequestError)) throw error;
    return { ...delivery, error };
  }
}

async function saveDelivery(dependencies, client, feed, delivery) {
  const { document } = delivery;
  if (!document) {
    await saveUnreadableDocument(dependencies, client, feed, delivery);
  } else if (document.kind !== 'otherEvent') {
    // A summary names no recipient, and SEFAZ delivers it to the recipient only.
    const recipientTaxId = document.kind === 'summary' ? feed.taxId : document.recipientTaxId;
    await saveDocument(dependencies, client, { ...document, recipientTaxId }, { store: feed.store, uploader: null });
  }
}

/** Saves a response's `documents` with the feed's new `cursor` and `problem` in one transaction. Returns the feed. */
export function commitResponse(dependencies, feed, documents, { cursor, problem }) {
  const now = dependencies.clock.now();
  return limitCommits(async () => {
    // Parsing comes first, so that no transaction waits for the worker thread.
    const deliveries = [];
    for (const document of documents) deliveries.push(await parseDelivery(document));

    return runTransaction(dependencies.pool, async (client) => {
      for (const delivery of deliveries) await saveDelivery(dependencies, client, feed, delivery);
      const row = await updateRow(client, 'invoice_feeds', feed.id, {
        cursor,
        problem,
        lastImportedAt: problem ? undefined : now,
        nextImportAt: addMilliseconds(now, IMPORT_INTERVAL_MS),
      });
      return { ...feed, ...row };
    });
  });
}
