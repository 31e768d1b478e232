import { MANAGER_ROLES } from '@prumo/domain/access';
import { createTemplateSchema, editTemplateSchema } from '@prumo/domain/checklists';
import { editSchema, pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole, requireRowRole } from '../../http/policies.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listTemplates } from './queries.js';
import { createTemplate, deleteTemplate, editTemplate } from './service.js';

const requireTemplateListAccess = requireCompanyRole(MANAGER_ROLES, 'query.company');
const requireTemplateCreateAccess = requireCompanyRole(MANAGER_ROLES, 'body.companyId');
const requireTemplateChangeAccess = requireRowRole(MANAGER_ROLES, 'templates');

export function addTemplateRoutes(router, dependencies) {
  router.get(
    '/templates',
    authorizeRequest(requireTemplateListAccess),
    validateQuery(pageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listTemplates(dependencies.pool, request.member, page), page.limit));
    },
  );

  router.post(
    '/templates',
    authorizeRequest(requireTemplateCreateAccess),
    validateBody(createTemplateSchema),
    async (request, response) => {
      response.status(201).json(await createTemplate(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/templates/:id',
    authorizeRequest(requireTemplateChangeAccess),
    validateBody(editTemplateSchema),
    async (request, response) => {
      response.json(await editTemplate(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.delete(
    '/templates/:id',
    authorizeRequest(requireTemplateChangeAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteTemplate(dependencies, request.member, request.row.id, request.body);
      response.status(204).end();
    },
  );
}
