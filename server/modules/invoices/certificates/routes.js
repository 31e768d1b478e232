import { OWNER_ROLES } from '@prumo/domain/access';
import { updateCertificateSchema, uploadCertificateSchema } from '@prumo/domain/invoices';
import { pageSchema } from '@prumo/domain/validation';
import { buildPage, parseIdPage } from '../../../database/pagination.js';
import { authorizeRequest } from '../../../http/authorize.js';
import { requireCompanyRole, requireRowRole } from '../../../http/policies.js';
import { limitFailedAttempts } from '../../../http/rateLimits.js';
import { readUploadedFile } from '../../../http/upload.js';
import { validateBody, validateQuery } from '../../../http/validate.js';
import { listCertificates } from './queries.js';
import { deleteCertificate, saveCertificate, setAwareness } from './service.js';

const requireCertificateManageAccess = requireCompanyRole(OWNER_ROLES, 'query.company');
const requireCertificateChangeAccess = requireRowRole(OWNER_ROLES, 'invoice_certificates');

export function addCertificateRoutes(router, dependencies) {
  const { pool } = dependencies;

  router.get(
    '/invoice-certificates',
    authorizeRequest(requireCertificateManageAccess),
    validateQuery(pageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listCertificates(pool, request.member.companyId, page), page.limit));
    },
  );

  router.post(
    '/invoice-certificates',
    authorizeRequest(requireCertificateManageAccess),
    readUploadedFile,
    validateBody(uploadCertificateSchema),
    async ({ member, file, body, ip }, response) => {
      const certificate = await limitFailedAttempts(pool, { keyParts: ['certificate', member.userId], ip }, () =>
        saveCertificate(dependencies, member, file.buffer, body.password),
      );
      response.status(201).json(certificate);
    },
  );

  router.put(
    '/invoice-certificates/:id',
    authorizeRequest(requireCertificateChangeAccess),
    validateBody(updateCertificateSchema),
    async ({ member, row, body }, response) => {
      response.json(await setAwareness(dependencies, member, row.id, body));
    },
  );

  router.delete(
    '/invoice-certificates/:id',
    authorizeRequest(requireCertificateChangeAccess),
    async (request, response) => {
      await deleteCertificate(dependencies, request.member, request.row.id);
      response.status(204).end();
    },
  );
}
