import { allowAnonymous } from '../../http/authorize.js';

export function addHealthRoutes(router, { pool }) {
  router.get('/health', allowAnonymous, async (request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
