import { runOnce } from 'graphile-worker';
import { createCipher } from '../../server/adapters/cipher.js';
import { createMediaStorage } from '../../server/adapters/mediaStorage.js';
import { createPasswordHasher } from '../../server/adapters/passwordHasher.js';
import { createWorkerOptions } from '../../server/database/jobQueue.js';
import { createPool } from '../../server/database/pool.js';
import { createTaskList } from '../../server/jobs.js';
import { jobDefinitions } from '../../server/modules/index.js';
import { createFakeClock } from '../fakes/clock.js';
import { createFakeInvoiceSource } from '../fakes/invoiceSource.js';
import { createFakeMailer } from '../fakes/mailer.js';

const DEVELOPMENT_ENCRYPTION_KEY = '0'.repeat(64);

/** Builds server dependencies with a fake for the clock and for each external service. */
export function createDevDependencies({ databaseUrl, mediaDirectory, logger }) {
  const clock = createFakeClock();
  return {
    pool: createPool(databaseUrl, logger),
    logger,
    clock,
    cipher: createCipher(DEVELOPMENT_ENCRYPTION_KEY),
    invoiceSource: createFakeInvoiceSource(clock),
    mailer: createFakeMailer(),
    mediaStorage: createMediaStorage(mediaDirectory),
    passwordHasher: createPasswordHasher(),
    isCompanyCreationAllowed: true,
  };
}

/** Runs each periodic job once at the fake clock's time, then each queued job. */
export async function runAllJobs(dependencies) {
  for (const job of jobDefinitions.filter((definition) => definition.cron)) {
    await job.run(dependencies, {});
  }
  // Unless results are batched, runOnce can return before the row of its last job is deleted.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  await runOnce({ ...createWorkerOptions(dependencies), preset, taskList: createTaskList(dependencies) });
}
