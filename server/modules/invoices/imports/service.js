import { IMPORT_INTERVAL_MS } from '@prumo/domain/invoices';
import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import pLimit from 'p-limit';
import { queryRow, updateRow } from '../../../database/rows.js';
import { waitForAll } from '../../../workers/waitForAll.js';
import { listStoresByTaxId } from '../documents/queries.js';
import { importFeed } from './importFeed.js';
import { claimDueFeed, insertMissingFeeds } from './queries.js';

// A job claims no further feed after this long, so that a shutdown does not wait for every store.
const CLAIM_TIMEOUT_MS = MINUTE_MS;
const FEED_CONCURRENCY = 16;
// One claim runs at a time, so that the start of a job does not occupy the whole database pool.
const limitClaims = pLimit(1);

const getNextImportAt = (clock) => addMilliseconds(clock.now(), IMPORT_INTERVAL_MS);

async function importFeedOrRecordFailure(dependencies, feed) {
  const { pool, clock, cipher, logger } = dependencies;
  try {
    const credentials = JSON.parse(cipher.decrypt(feed.encryptedCredentials));
    const [store] = await listStoresByTaxId(pool, feed.companyId, feed.taxId);
    await importFeed(dependencies, { ...feed, credentials, store });
  } catch (error) {
    // Only the stack is logged: a request error's properties can refer to the private key.
    logger.warn({ feedId: feed.id, stack: error.stack }, 'Invoice import failed');
    await updateRow(pool, 'invoice_feeds', feed.id, {
      problem: error.isCertificateRejected ? 'certificate_rejected' : 'unavailable',
      nextImportAt: getNextImportAt(clock),
    });
  }
}

function claimFeedBefore({ pool, clock }, claimDeadlineMs) {
  return clock.now().getTime() < claimDeadlineMs ? claimDueFeed(pool, clock.now(), getNextImportAt(clock)) : null;
}

async function importFeedsUntil(dependencies, claimDeadlineMs) {
  const claimFeed = () => limitClaims(claimFeedBefore, dependencies, claimDeadlineMs);
  for (let feed = await claimFeed(); feed; feed = await claimFeed()) {
    await importFeedOrRecordFailure(dependencies, feed);
  }
}

async function importDueFeeds(dependencies) {
  const startedAt = dependencies.clock.now();
  await insertMissingFeeds(dependencies.pool, startedAt);
  const importLoops = Array.from({ length: FEED_CONCURRENCY }, () =>
    importFeedsUntil(dependencies, startedAt.getTime() + CLAIM_TIMEOUT_MS),
  );
  // The job's lock is held until every loop has ended, also when one of them fails.
  await waitForAll(importLoops);
}

/** Imports each due feed. Returns at once while any process runs an import, so a slow SEFAZ occupies one worker. */
export async function importInvoices(dependencies) {
  const lockClient = await dependencies.pool.connect();
  try {
    const lock = await queryRow(lockClient, "SELECT pg_try_advisory_lock(hashtext('import_invoices')) AS is_acquired");
    if (lock.isAcquired) await importDueFeeds(dependencies);
  } finally {
    await lockClient.query('SELECT pg_advisory_unlock_all()').finally(() => lockClient.release());
  }
}
