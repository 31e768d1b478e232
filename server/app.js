import { MAX_JSON_BYTES } from '@prumo/domain/validation';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { NotFoundError } from './http/errors.js';
import { createErrorHandler } from './http/errorHandler.js';
import { routeRegistrars } from './modules/index.js';
import { deferEarlyResend } from './modules/sync/resends.js';

// Below this size compression saves less than a round trip's worth of packets.
const COMPRESSION_THRESHOLD_BYTES = 8192;

export function createApp(dependencies) {
  const app = express();
  app.locals.dependencies = dependencies;
  app.set('etag', false);

  app.use(helmet());
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));
  app.use((request, response, next) => {
    // The app measures its clock offset from X-Server-Time, and treats a response without it as not this API's.
    response.set({ 'X-Server-Time': dependencies.clock.now().toISOString(), 'Cache-Control': 'no-store' });
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BYTES }));

  for (const addRoutes of routeRegistrars) {
    addRoutes(app.router, dependencies);
  }

  app.use(deferEarlyResend);
  app.use((request) => {
    throw new NotFoundError(`No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
