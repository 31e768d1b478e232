// A worker thread, because key derivation is synchronous and the uploaded file chooses its iteration count.
import forge from 'node-forge';

const { asn1, pkcs12, pki, util } = forge;
const ICP_BRASIL_CNPJ_OID = '2.16.76.1.3.3';
const SERIAL_NUMBER_OID = '2.5.4.5';
const OTHER_NAME_TYPE = 0;

const isPasswordError = (error) => error.message.includes('MAC could not be verified');

function decryptArchive(fileBytes, password) {
  const parseArchive = () => asn1.fromDer(Buffer.from(fileBytes).toString('binary'), { parseAllBytes: false });
  try {
    return pkcs12.pkcs12FromAsn1(parseArchive(), password);
  } catch (error) {
    if (isPasswordError(error)) throw error;
    // node-forge verifies the MAC with the password as text, but derives an AES key from it as bytes.
    // An accented password therefore needs a second pass in UTF-8, without the MAC.
    const archive = parseArchive();
    return pkcs12.pkcs12FromAsn1({ ...archive, value: archive.value.slice(0, 2) }, util.encodeUtf8(password));
  }
}

/**
 * An e-CNPJ has its CNPJ in an alternative name, and after a colon in the common name. ICP-Brasil's electronic seal
 * has it in the subject's serialNumber.
 */
function readTaxId(certificate) {
  const taxIdName = certificate
    .getExtension('subjectAltName')
    ?.altNames.find(
      ({ type, value }) => type === OTHER_NAME_TYPE && asn1.derToOid(value[0].value) === ICP_BRASIL_CNPJ_OID,
    );
  const texts = [
    taxIdName?.value[1].value[0].value,
    certificate.subject.getField('CN')?.value,
    certificate.subject.getField({ type: SERIAL_NUMBER_OID })?.value,
  ];
  return texts.map((text) => text?.match(/(?:^|:)([0-9A-Z]{12}\d{2})$/)?.[1]).find(Boolean) ?? null;
}

function readCertificate({ fileBytes, password }) {
  const bags = decryptArchive(fileBytes, password).safeContents.flatMap((contents) => contents.safeBags);
  const [privateKey] = bags.flatMap((bag) => bag.key ?? []);
  const certificates = bags.flatMap((bag) => bag.cert ?? []);
  const certificate = certificates.find(({ publicKey }) => privateKey?.n.equals(publicKey.n));
  if (!certificate) throw new Error('The file has no RSA private key with a matching certificate');

  return {
    taxId: readTaxId(certificate),
    expiresAt: certificate.validity.notAfter,
    credentials: {
      privateKeyPem: pki.privateKeyToPem(privateKey),
      certificatePem: pki.certificateToPem(certificate),
      chainPem: certificates
        .filter((issuer) => issuer !== certificate)
        .map((issuer) => pki.certificateToPem(issuer))
        .join(''),
    },
  };
}

export default function tryReadCertificate(upload) {
  try {
    return { certificate: readCertificate(upload) };
  } catch (error) {
    return { isPasswordWrong: isPasswordError(error) };
  }
}
