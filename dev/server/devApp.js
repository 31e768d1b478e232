import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { createApp } from '../../server/app.js';
import { queryRow } from '../../server/database/rows.js';
import { toPublicUser } from '../../server/modules/accounts/profile.js';
import { runAllJobs } from './dependencies.js';
import { createPrinterRouter } from './printerBridge.js';

const SQL_JS_DIRECTORY = fileURLToPath(new URL('.', import.meta.resolve('sql.js')));

const CONFIRM_EMAIL_SQL = `
  WITH deleted_emails AS (DELETE FROM outgoing_emails WHERE user_id = $1)
  UPDATE users SET email = unconfirmed_email, unconfirmed_email = NULL WHERE id = $1 RETURNING *`;

/** Wraps the API with CORS for the browser preview, and with /dev routes that control the fakes. */
export function createDevApp(dependencies, fakePrinter) {
  const { clock, mailer } = dependencies;
  const app = express();
  app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: ['X-Server-Time'], maxAge: 600 }));

  app.use('/dev/sqlite', express.static(SQL_JS_DIRECTORY));

  app.get('/dev/clock', (request, response) => response.json({ now: clock.now() }));

  app.put('/dev/clock', express.json(), (request, response) => {
    clock.setTime(request.body.now);
    response.json({ now: clock.now() });
  });

  app.post('/dev/jobs', async (request, response) => {
    await runAllJobs(dependencies);
    response.status(204).end();
  });

  app.get('/dev/mail', (request, response) => response.json({ items: mailer.sentEmails }));

  // Spares demo data and tests the e-mailed code.
  app.post('/dev/users/:id/confirm-email', async (request, response) => {
    const user = await queryRow(dependencies.pool, CONFIRM_EMAIL_SQL, [request.params.id]);
    response.json(toPublicUser(user));
  });

  app.use('/dev/printer', createPrinterRouter(fakePrinter));

  app.use(createApp(dependencies));
  return app;
}
