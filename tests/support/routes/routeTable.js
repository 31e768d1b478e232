import { createApp } from '../../../server/app.js';

/** Lists the routes of the production router as `METHOD /path`. Registering them uses no dependency. */
export function listRoutes() {
  return createApp({})
    .router.stack.flatMap((layer) => layer.route ?? [])
    .flatMap((route) => Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`));
}
