import { MANAGER_ROLES } from '@prumo/domain/access';
import { IMPORT_KINDS, importQuerySchema } from '@prumo/domain/imports';
import { authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole } from '../../http/policies.js';
import { readUploadedFile } from '../../http/upload.js';
import { validateQuery } from '../../http/validate.js';
import { exportFile, importFile } from './service.js';

const requireSpreadsheetAccess = requireCompanyRole(MANAGER_ROLES, 'query.company');

export function addImportRoutes(router, dependencies) {
  for (const kind of IMPORT_KINDS) {
    router.post(
      `/imports/${kind}`,
      authorizeRequest(requireSpreadsheetAccess),
      validateQuery(importQuerySchema),
      readUploadedFile,
      async ({ member, user, validQuery, file }, response) => {
        const upload = {
          kind,
          mode: validQuery.mode,
          locale: user.locale,
          bytes: file.buffer,
          fileName: file.originalname,
        };
        response.json(await importFile(dependencies, member, upload));
      },
    );

    router.get(`/exports/${kind}`, authorizeRequest(requireSpreadsheetAccess), async ({ member, user }, response) => {
      const bytes = await exportFile(dependencies, member, { kind, locale: user.locale });
      response.attachment(`${kind}.xlsx`).send(bytes);
    });
  }
}
