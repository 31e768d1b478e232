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

const setRecoveryDeferred = ({ pool }, feed, isRecoveryDeferred) =>
  updateRow(pool, 'invoice_feeds', feed.id, { isRecoveryDeferred });

/**
 * Runs one import of a claimed feed: new documents, then missing ones, then awareness events. While another consumer
 * polls hourly, every batch request is blocked, so a recovery that a block prevented goes first in the next import.
 */
export async function importFeed(dependencies, claimedFeed) {
  const { isRecoveryDeferred } = claimedFeed;
  let feed = { ...claimedFeed, problem: null };
  if (isRecoveryDeferred) {
    await setRecoveryDeferred(dependencies, feed, false);
    feed = await recoverMissingDocuments(dependencies, feed);
    if (feed.problem === 'blocked') return;
  }

  const isRecoveryPending = getNextMissingNsu(feed.cursor) !== null;
  feed = await fetchNewDocuments(dependencies, feed);
  if (feed.problem === 'blocked' && isRecoveryPending) await setRecoveryDeferred(dependencies, feed, true);
  if (feed.problem) return;

  if (!isRecoveryDeferred) await recoverMissingDocuments(dependencies, feed);
  if (feed.isAwarenessEnabled) await declareAwareness(dependencies, feed);
}
