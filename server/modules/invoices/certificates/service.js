import { randomUUID } from 'node:crypto';
import { getTaxIdRoot } from '@prumo/domain/invoices';
import { runTransaction } from '../../../database/pool.js';
import { lockRow } from '../../../database/rows.js';
import { BadRequestError, NotFoundError } from '../../../http/errors.js';
import { createWorkerRunner, WorkerTimeoutError } from '../../../workers/createWorkerRunner.js';
import { insertAuditEvent } from '../../audit/queries.js';
import { clearCertificateProblems } from '../imports/queries.js';
import { deleteCertificateRow, hasTaxIdRoot, updateAwareness, upsertCertificate } from './queries.js';

const runReader = createWorkerRunner(new URL('./pkcs12Worker.js', import.meta.url), { timeoutMs: 20_000 });

async function readCertificateFile(fileBytes, password) {
  const { certificate, isPasswordWrong } = await runReader({ fileBytes, password }).catch((error) => {
    throw error instanceof WorkerTimeoutError ? new BadRequestError('certificate_unreadable', error.message) : error;
  });
  if (isPasswordWrong) throw new BadRequestError('certificate_password_wrong', 'password does not open the file');
  if (!certificate) {
    throw new BadRequestError('certificate_unreadable', 'file must be PKCS#12 with a certificate and its private key');
  }
  return certificate;
}

function insertCompanyEvent(client, member, action, createdAt) {
  return insertAuditEvent(client, member, { subjectType: 'company', subjectId: member.companyId, action, createdAt });
}

/** Runs `write(client)` and records `action` in the company's audit log, in one transaction. */
function runAuditedWrite({ pool, clock }, member, action, write) {
  return runTransaction(pool, async (client) => {
    await insertCompanyEvent(client, member, action, clock.now());
    return write(client);
  });
}

/** Validates an A1 certificate file and stores its key and certificates encrypted. The password is not stored. */
export async function saveCertificate(dependencies, member, fileBytes, password) {
  const { pool, cipher, clock } = dependencies;
  const { companyId } = member;
  const { taxId, expiresAt, credentials } = await readCertificateFile(fileBytes, password);
  if (!taxId) throw new BadRequestError('certificate_without_tax_id', 'The certificate holds no CNPJ');
  if (!(await hasTaxIdRoot(pool, companyId, getTaxIdRoot(taxId)))) {
    throw new BadRequestError('certificate_other_company', `CNPJ ${taxId} shares no root with the company or a store`);
  }
  if (expiresAt <= clock.now()) {
    throw new BadRequestError('certificate_expired', `The certificate expired at ${expiresAt.toISOString()}`);
  }

  const encryptedCredentials = cipher.encrypt(JSON.stringify(credentials));
  return runAuditedWrite(dependencies, member, 'certificate_saved', async (client) => {
    await clearCertificateProblems(client, companyId, getTaxIdRoot(taxId));
    return upsertCertificate(client, { id: randomUUID(), companyId, taxId, encryptedCredentials, expiresAt });
  });
}

export function setAwareness({ pool, clock }, member, certificateId, { isAwarenessEnabled }) {
  return runTransaction(pool, async (client) => {
    const certificate = await lockRow(client, 'invoice_certificates', certificateId);
    if (!certificate) throw new NotFoundError(`Certificate ${certificateId} is deleted`);
    if (certificate.isAwarenessEnabled !== isAwarenessEnabled) {
      const action = isAwarenessEnabled ? 'awareness_enabled' : 'awareness_disabled';
      await insertCompanyEvent(client, member, action, clock.now());
    }
    return updateAwareness(client, certificateId, isAwarenessEnabled);
  });
}

export function deleteCertificate(dependencies, member, certificateId) {
  return runAuditedWrite(dependencies, member, 'certificate_deleted', (client) =>
    deleteCertificateRow(client, certificateId),
  );
}
