import { once } from 'node:events';
import pino from 'pino';
import { createCipher } from './adapters/cipher.js';
import { systemClock } from './adapters/clock.js';
import { createMediaStorage } from './adapters/mediaStorage.js';
import { createPasswordHasher } from './adapters/passwordHasher.js';
import { createSefazInvoiceSource } from './adapters/sefaz/invoiceSource.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createApp } from './app.js';
import { readConfig } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createServer } from './http/createServer.js';
import { startJobs } from './jobs.js';
import { prepareMediaStorage } from './modules/media/volume.js';

const SEFAZ_ENDPOINTS = {
  distributionUrl: 'https://www1.nfe.fazenda.gov.br/NFeDistribuicaoDFe/NFeDistribuicaoDFe.asmx',
  eventUrl: 'https://www.nfe.fazenda.gov.br/NFeRecepcaoEvento4/NFeRecepcaoEvento4.asmx',
};

// An upload holds its connection while its file is moved, which must leave some for other requests.
const REQUEST_POOL_SIZE = 16;

// Longer than a query's timeout, and shorter than the 30 s after which orchestrators send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = pino();

function exitOnShutdownTimeout() {
  logger.error(`Requests, jobs or connections were still open after ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}

async function serveUntilSignal() {
  const config = readConfig(process.env);
  const pool = createPool(config.databaseUrl, logger, { size: REQUEST_POOL_SIZE });
  const dependencies = {
    pool,
    logger,
    clock: systemClock,
    cipher: createCipher(config.encryptionKey),
    invoiceSource: createSefazInvoiceSource(SEFAZ_ENDPOINTS),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    mediaStorage: createMediaStorage(config.mediaDirectory),
    maxCompanyStorageBytes: config.maxCompanyStorageBytes,
    passwordHasher: createPasswordHasher(),
    isCompanyCreationAllowed: config.isCompanyCreationAllowed,
  };

  await migrateDatabase(dependencies);
  await prepareMediaStorage(dependencies);
  // Jobs have connections of their own, so that a backlog leaves those of requests free.
  const jobPool = createPool(config.databaseUrl, logger);
  const jobRunner = startJobs({ ...dependencies, pool: jobPool });
  const app = createApp(dependencies).set('trust proxy', config.trustProxy);
  const server = createServer(app).listen(config.port, config.host);
  await once(server, 'listening');
  logger.info({ host: config.host, port: server.address().port }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Stopping');
  setTimeout(exitOnShutdownTimeout, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([once(server.close(), 'close'), jobRunner.stop()]);
  await Promise.all([pool.end(), jobPool.end()]);
}

try {
  await serveUntilSignal();
  // The socket of a connection that drops its packets never finishes closing.
  process.exit(0);
} catch (error) {
  // An error's other properties can quote a configured URL with its password.
  logger.fatal({ code: error.code, stack: error.stack }, error.message);
  process.exit(1);
}
