import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { getTaxIdRoot } from '@prumo/domain/invoices';
import { runTransaction } from '../../../database/pool.js';
import { BadRequestError } from '../../../http/errors.js';
import { clearCertificateProblems } from '../imports/queries.js';
import { hasTaxIdRoot, upsertCertificate } from './queries.js';

const WORKER_URL = new URL('./pkcs12Worker.js', import.meta.url);

async function readCertificateFile(fileBytes, password) {
  const worker = new Worker(WORKER_URL, { workerData: { fileBytes, password } });
  const [{ certificate, isPasswordWrong }] = await once(worker, 'message');
  if (isPasswordWrong) throw new BadRequestError('certificate_password_wrong', 'password does not open the file');
  if (!certificate) {
    throw new BadRequestError('certificate_unreadable', 'file must be PKCS#12 with a certificate and its private key');
  }
  return certificate;
}

/** Validates an A1 certificate file and stores its key and certificates encrypted. The password is not stored. */
export async function saveCertificate({ pool, cipher, clock }, { companyId }, fileBytes, password) {
  const { taxId, expiresAt, credentials } = await readCertificateFile(fileBytes, password);
  if (!taxId) throw new BadRequestError('certificate_without_tax_id', 'The certificate holds no CNPJ');
  if (!(await hasTaxIdRoot(pool, companyId, getTaxIdRoot(taxId)))) {
    throw new BadRequestError('certificate_other_company', `CNPJ ${taxId} shares no root with the company or a store`);
  }
  if (expiresAt <= clock.now()) {
    throw new BadRequestError('certificate_expired', `The certificate expired at ${expiresAt.toISOString()}`);
  }

  const encryptedCredentials = cipher.encrypt(JSON.stringify(credentials));
  return runTransaction(pool, async (client) => {
    await clearCertificateProblems(client, companyId, getTaxIdRoot(taxId));
    return upsertCertificate(client, { id: randomUUID(), companyId, taxId, encryptedCredentials, expiresAt });
  });
}
