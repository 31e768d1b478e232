// A `feed` here is an invoice_feeds row with its certificate's `credentials` and its oldest `store`.
import { applyBatchResponse, applyRecoveryResponse, getNextMissingNsu, isAwarenessFinal } from '@prumo/domain/invoices';
import { updateRow } from '../../../database/rows.js';
import { commitResponse } from './commitResponse.js';
import { clearAwarenessDeadlines, listAwarenessAccessKeys } from './queries.js';

const MAX_BATCH_REQUESTS = 100;
// SEFAZ allows a CNPJ 20 single-document requests an hour, and the accountant's software may use some.
const MAX_RECOVERY_REQUESTS = 15;
const MAX_EVENTS_PER_BATCH = 20;

function logRejection({ logger }, feed, { statusCode, events }) {
  logger.warn({ feedId: feed.id, statusCode, events }, 'SEFAZ rejected a request');
}

async function recoverMissingDocuments(dependencies, initialFeed) {
  const { credentials, taxId } = initialFeed;
  let feed = initialFeed;
  for (let requestCount = 0; requestCount < MAX_RECOVERY_REQUESTS; requestCount += 1) {
    const nsu = getNextMissingNsu(feed.cursor);
    if (nsu === null || feed.problem) break;
    const response = await dependencies.invoiceSource.fetchDocument({ credentials, taxId, nsu });
    feed = await commitResponse(dependencies, feed, response.documents, applyRecoveryResponse(feed.cursor, response));
    if (feed.problem) logRejection(dependencies, feed, response);
  }
  return feed;
}

async function fetchNewDocuments(dependencies, initialFeed) {
  const { credentials, taxId } = initialFeed;
  let feed = initialFeed;
  for (let requestCount = 0; requestCount < MAX_BATCH_REQUESTS; requestCount += 1) {
    const response = await dependencies.invoiceSource.fetchBatch({ credentials, taxId, lastNsu: feed.cursor.lastNsu });
    const result = applyBatchResponse(feed.cursor, response);
    feed = await commitResponse(dependencies, feed, response.documents, result);
    if (feed.problem) logRejection(dependencies, feed, response);
    if (!result.hasMore) break;
  }
  return feed;
}

async function declareAwareness(dependencies, feed) {
  const { pool, clock, invoiceSource } = dependencies;
  const { credentials, taxId } = feed;
  const sentAt = clock.now();
  const accessKeys = await listAwarenessAccessKeys(pool, feed, sentAt, MAX_EVENTS_PER_BATCH);
  if (accessKeys.length === 0) return;

  const response = await invoiceSource.sendAwarenessEvents({ credentials, taxId, accessKeys, sentAt });
  const finalAccessKeys = response.events
    .filter((event) => isAwarenessFinal(event.statusCode))
    .map((event) => event.accessKey);
  await clearAwarenessDeadlines(pool, feed.companyId, finalAccessKeys);
  if (finalAccessKeys.length < accessKeys.length) {
    logRejection(dependencies, feed, response);
    await updateRow(pool, 'invoice_feeds', feed.id, { problem: 'awareness_rejected' });
  }
}

/** Runs one import of a claimed feed, and stops at the first rejection. */
export async function importFeed(dependencies, claimedFeed) {
  // Recovery goes first, because a batch request can block the CNPJ for another hour.
  const recoveredFeed = await recoverMissingDocuments(dependencies, { ...claimedFeed, problem: null });
  if (recoveredFeed.problem) return;

  const feed = await fetchNewDocuments(dependencies, recoveredFeed);
  if (!feed.problem && feed.isAwarenessEnabled) await declareAwareness(dependencies, feed);
}
