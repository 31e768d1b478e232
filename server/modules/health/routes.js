import { authorizeRequest } from '../../http/authorize.js';
import { isAnyone } from '../../http/policies.js';

export function addHealthRoutes(router, { pool }) {
  router.get('/health', authorizeRequest(isAnyone), async (request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
