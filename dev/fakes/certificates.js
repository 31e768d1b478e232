// Certificates for demo data and tests, generated on each run so that the repository holds no private key.
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import forge from 'node-forge';

const { asn1, md, pkcs12, pki } = forge;

export const CERTIFICATE_PASSWORD = 'prumo-a1';

/** Returns `{certificatePem, privateKeyPem}`, signed by `issuer`, which is another such pair, or else self-signed. */
export function createCertificate({
  commonName,
  subjectAttributes = [],
  extensions = [],
  issuer,
  expiresAt = '2099-01-01T12:00:00Z',
}) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: commonName }, ...subjectAttributes];
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
  certificate.validity = { notBefore: new Date('2020-01-01'), notAfter: new Date(expiresAt) };
  certificate.setSubject(subject);
  certificate.setIssuer(issuer ? pki.certificateFromPem(issuer.certificatePem).subject.attributes : subject);
  certificate.setExtensions(extensions);
  certificate.sign(pki.privateKeyFromPem(issuer?.privateKeyPem ?? privateKey), md.sha256.create());
  return { certificatePem: pki.certificateToPem(certificate), privateKeyPem: privateKey };
}

export function createCompanyCertificate(taxId, options) {
  return createCertificate({ commonName: `GRUPO TEMPERO LTDA:${taxId}`, ...options });
}

/** Returns the bytes of a .pfx file that CERTIFICATE_PASSWORD opens. */
export function encodeCertificateFile({ certificatePem, privateKeyPem }) {
  const archive = pkcs12.toPkcs12Asn1(pki.privateKeyFromPem(privateKeyPem), certificatePem, CERTIFICATE_PASSWORD);
  return Buffer.from(asn1.toDer(archive).getBytes(), 'binary');
}
