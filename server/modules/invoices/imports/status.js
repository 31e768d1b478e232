import { countMissingDocuments, getCertificateStatus } from '@prumo/domain/invoices';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { findImportState } from './queries.js';

const UNREADABLE_PERIOD_MS = 30 * DAY_MS;

function findSetupProblem({ taxId, certificateExpiresAt }, now) {
  if (!taxId) return 'no_tax_id';
  if (!certificateExpiresAt) return 'no_certificate';
  return getCertificateStatus(certificateExpiresAt, now) === 'expired' ? 'certificate_expired' : null;
}

export async function getImportStatus({ pool, clock }, storeId) {
  const now = clock.now().toISOString();
  const state = await findImportState(pool, storeId, addMilliseconds(now, -UNREADABLE_PERIOD_MS));
  const setupProblem = findSetupProblem(state, now);
  return {
    problem: setupProblem ?? state.problem,
    lastImportedAt: state.lastImportedAt,
    nextImportAt: setupProblem ? null : state.nextImportAt,
    certificateExpiresAt: state.certificateExpiresAt,
    isCertificateExpiring: !setupProblem && getCertificateStatus(state.certificateExpiresAt, now) === 'expiring',
    missingDocumentCount: state.cursor ? countMissingDocuments(state.cursor) : 0,
    unreadableDocumentCount: state.unreadableDocumentCount,
  };
}
