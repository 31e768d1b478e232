// `npm run dev`: the API with fakes and demo data, the device's bundler and the browser preview.
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import pino from 'pino';
import { migrateDatabase } from '../../server/database/migrate.js';
import { startJobs } from '../../server/jobs.js';
import { prepareMediaStorage } from '../../server/modules/media/volume.js';
import { DEMO_PASSWORD } from '../demo/accounts.js';
import { DEMO_LOGINS, loadDemoData } from '../demo/index.js';
import { startFakePrinterServer } from '../fakes/printerServer.js';
import { dropDatabase, ensureDatabase } from './databases.js';
import { createDevDependencies } from './dependencies.js';
import { createDevApp } from './devApp.js';
import { attachPrinterBridge } from './printerBridge.js';

const DATABASE_NAME = process.env.DEV_DATABASE ?? 'prumo_dev';
const MEDIA_DIRECTORY = process.env.DEV_DATABASE ? `.data/media-${encodeURIComponent(DATABASE_NAME)}` : '.data/media';
const API_PORT = Number(process.env.DEV_API_PORT ?? 3000);
const BUNDLER_PORT = Number(process.env.DEV_BUNDLER_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.DEV_PREVIEW_PORT ?? 8082);
const apiHost = process.env.DEV_HOST ?? '127.0.0.1';
const apiUrl = `http://${apiHost}:${API_PORT}`;

async function startApi() {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (options.reset) {
    await dropDatabase(DATABASE_NAME);
    await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  const logger = pino({ level: 'warn' });
  const dependencies = createDevDependencies({
    databaseUrl: await ensureDatabase(DATABASE_NAME),
    mediaDirectory: MEDIA_DIRECTORY,
    logger,
  });
  await migrateDatabase(dependencies);
  await prepareMediaStorage(dependencies);
  const fakePrinter = await startFakePrinterServer();
  const httpServer = createDevApp(dependencies, fakePrinter).listen(API_PORT, apiHost);
  await once(httpServer, 'listening');
  attachPrinterBridge(httpServer, fakePrinter);

  const { rowCount: userCount } = await dependencies.pool.query('SELECT FROM users LIMIT 1');
  if (userCount === 0) {
    console.log('Loading demo data…');
    await loadDemoData({ apiUrl, clock: dependencies.clock });
  }
  return startJobs(dependencies);
}

function startBundlers() {
  const env = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
  const commands = [
    { name: 'phone', cwd: 'src', env, command: `expo start --dev-client --port ${BUNDLER_PORT}` },
    { name: 'preview', cwd: 'dev', env, command: `expo start --web --port ${PREVIEW_PORT}` },
  ];
  return concurrently(commands, { killOthersOn: ['success', 'failure'] }).result;
}

function printAddresses() {
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone bundler    http://localhost:${BUNDLER_PORT}
  API              ${apiUrl}

  Test logins, with password ${DEMO_PASSWORD}:
${Object.values(DEMO_LOGINS)
  .map(({ name, email }) => `    ${email.padEnd(26)}${name}`)
  .join('\n')}

  Ctrl-C stops everything.
`);
}

try {
  const jobRunner = await startApi();
  const bundlersEnded = startBundlers();
  printAddresses();
  const [{ status }] = await Promise.allSettled([bundlersEnded]);
  await jobRunner.stop();
  process.exit(status === 'fulfilled' ? 0 : 1);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
