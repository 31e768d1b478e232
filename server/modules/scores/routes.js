import { MONITORING_ROLES } from '@prumo/domain/access';
import { periodSchema } from '@prumo/domain/monitoring';
import { idSchema, pageFields } from '@prumo/domain/validation';
import { authorizeRequest } from '../../http/authorize.js';
import { requireStoreRole } from '../../http/policies.js';
import { validateQuery } from '../../http/validate.js';
import { listScores } from './service.js';

const requireScoreListAccess = requireStoreRole(MONITORING_ROLES, 'query.store');
const scoresQuerySchema = periodSchema.safeExtend({ store: idSchema, template: idSchema, ...pageFields });

export function addScoreRoutes(router, dependencies) {
  router.get(
    '/scores',
    authorizeRequest(requireScoreListAccess),
    validateQuery(scoresQuerySchema),
    async (request, response) => {
      response.json(await listScores(dependencies, request.validQuery));
    },
  );
}
