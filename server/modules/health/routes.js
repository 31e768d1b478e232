import { allowAnonymous } from '../../http/authorize.js';
import { UnavailableError } from '../../http/errors.js';

export function addHealthRoutes(router, { pool, mediaStorage }) {
  router.get('/health', allowAnonymous, async (request, response) => {
    await pool.query('SELECT 1');
    if (!(await mediaStorage.isAvailable())) {
      throw new UnavailableError('MEDIA_DIRECTORY is not mounted or not writable', 'media_unavailable');
    }
    response.json({ status: 'ok' });
  });
}
