import { FINANCE_READ_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import {
  confirmReviewSchema,
  createPayablesSchema,
  invoiceArchiveQuerySchema,
  invoiceQuerySchema,
  moveInvoiceSchema,
} from '@prumo/domain/invoices';
import { authorizeRequest } from '../../http/authorize.js';
import { NotFoundError } from '../../http/errors.js';
import { requireRowRole, requireScopeRole, requireStoreRole } from '../../http/policies.js';
import { sendStream } from '../../http/sendStream.js';
import { readUploadedFile } from '../../http/upload.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { openInvoiceArchive } from './archive.js';
import { addCertificateRoutes } from './certificates/routes.js';
import { requireUndeletedInvoice } from './guards.js';
import { getImportStatus } from './imports/status.js';
import { convertInvoice } from './payables/conversion.js';
import { findInvoice } from './queries.js';
import { confirmReview, deleteInvoice, getInvoicePage, moveInvoice, uploadInvoice } from './service.js';

const requireInvoiceListAccess = requireScopeRole(FINANCE_READ_ROLES, { includeDeleted: true });
const requireInvoiceReadAccess = requireRowRole(FINANCE_READ_ROLES, 'invoices');
const requireStoreInvoicesAccess = requireStoreRole(FINANCE_READ_ROLES, 'query.store');
const requireInvoiceUploadAccess = requireStoreRole(MANAGER_ROLES, 'query.store');
const requireInvoiceManageAccess = requireRowRole(MANAGER_ROLES, 'invoices');

export function addInvoiceRoutes(router, dependencies) {
  addCertificateRoutes(router, dependencies);

  router.get(
    '/invoices',
    authorizeRequest(requireInvoiceListAccess),
    validateQuery(invoiceQuerySchema),
    async (request, response) => {
      response.json(await getInvoicePage(dependencies, request.storeIds, request.validQuery));
    },
  );

  router.post(
    '/invoices',
    authorizeRequest(requireInvoiceUploadAccess),
    readUploadedFile,
    async (request, response) => {
      const invoice = await uploadInvoice(dependencies, request.member, request.query.store, request.file.buffer);
      response.status(invoice.isNew ? 201 : 200).json(invoice);
    },
  );

  router.get('/invoices/import-status', authorizeRequest(requireStoreInvoicesAccess), async (request, response) => {
    response.json(await getImportStatus(dependencies, request.query.store));
  });

  router.get(
    '/invoices/archive',
    authorizeRequest(requireStoreInvoicesAccess),
    validateQuery(invoiceArchiveQuerySchema),
    async ({ user, validQuery: { store: storeId, month } }, response) => {
      const archive = await openInvoiceArchive(dependencies, { storeId, month, locale: user.locale });
      await sendStream(archive, response.attachment(`nfe-${month}.zip`));
    },
  );

  router.get('/invoices/:id', authorizeRequest(requireInvoiceReadAccess), async (request, response) => {
    const invoice = await findInvoice(dependencies.pool, request.row.id);
    if (!invoice) throw new NotFoundError(`invoices has no row with id ${request.row.id}`);
    response.json(invoice);
  });

  router.delete('/invoices/:id', authorizeRequest(requireInvoiceManageAccess), async (request, response) => {
    await deleteInvoice(dependencies, request.member, request.row.id);
    response.status(204).end();
  });

  router.get('/invoices/:id/xml', authorizeRequest(requireInvoiceReadAccess), async (request, response) => {
    const { xmlKey, accessKey } = requireUndeletedInvoice(request.row);
    const xmlBytes = await dependencies.mediaStorage.findFile(xmlKey);
    if (!xmlBytes) throw new NotFoundError(`The XML of invoice ${request.row.id} is missing from the media directory`);
    response.attachment(`${accessKey}.xml`).send(xmlBytes);
  });

  router.post(
    '/invoices/:id/confirm',
    authorizeRequest(requireInvoiceManageAccess),
    validateBody(confirmReviewSchema),
    async (request, response) => {
      response.json(await confirmReview(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.post(
    '/invoices/:id/move',
    authorizeRequest(requireInvoiceManageAccess),
    validateBody(moveInvoiceSchema),
    async (request, response) => {
      response.json(await moveInvoice(dependencies, request.member, request.row.id, request.body));
    },
  );

  router.post(
    '/invoices/:id/payables',
    authorizeRequest(requireInvoiceManageAccess),
    validateBody(createPayablesSchema),
    async (request, response) => {
      const items = await convertInvoice(dependencies, request.member, request.row.id, request.body);
      response.status(201).json({ items, nextCursor: null });
    },
  );
}
