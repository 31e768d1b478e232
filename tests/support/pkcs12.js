// Writes the PKCS#12 variants that other tools export and that node-forge can read but not write.
import forge from 'node-forge';

const { asn1, hmac, md, pkcs12, pki, random, rc2, util } = forge;
const ITERATION_COUNT = 2048;
const KEY_PURPOSES = { encryption: 1, iv: 2, mac: 3 };

const createNode = (type, value) => asn1.create(asn1.Class.UNIVERSAL, type, Array.isArray(value), value);
const createTagged = (value) => asn1.create(asn1.Class.CONTEXT_SPECIFIC, 0, Array.isArray(value), value);
const createSequence = (...children) => createNode(asn1.Type.SEQUENCE, children);
const createOctets = (bytes) => createNode(asn1.Type.OCTETSTRING, bytes);
const createInteger = (value) => createNode(asn1.Type.INTEGER, asn1.integerToDer(value).getBytes());
const createOid = (name) => createNode(asn1.Type.OID, asn1.oidToDer(pki.oids[name]).getBytes());
const createTypedValue = (oidName, node) => createSequence(createOid(oidName), createTagged([node]));
const encodeDer = (node) => asn1.toDer(node).getBytes();
const createDataContent = (...children) =>
  createTypedValue('data', createOctets(encodeDer(createSequence(...children))));

function deriveKey(password, salt, purpose, byteCount) {
  return pkcs12.generateKey(password, util.createBuffer(salt), KEY_PURPOSES[purpose], ITERATION_COUNT, byteCount);
}

function createCertificateBag(certificatePem) {
  const certificateDer = encodeDer(pki.certificateToAsn1(pki.certificateFromPem(certificatePem)));
  return createTypedValue('certBag', createTypedValue('x509Certificate', createOctets(certificateDer)));
}

function createKeyBag(privateKeyPem, password, algorithm) {
  const keyInfo = pki.wrapRsaPrivateKey(pki.privateKeyToAsn1(pki.privateKeyFromPem(privateKeyPem)));
  return createTypedValue('pkcs8ShroudedKeyBag', pki.encryptPrivateKeyInfo(keyInfo, password, { algorithm }));
}

function createRc2Content(bags, password) {
  const salt = random.getBytesSync(8);
  const cipher = rc2.createEncryptionCipher(deriveKey(password, salt, 'encryption', 5), 40);
  cipher.start(deriveKey(password, salt, 'iv', 8));
  cipher.update(asn1.toDer(createSequence(...bags)));
  cipher.finish();
  const parameters = createSequence(createOctets(salt), createInteger(ITERATION_COUNT));
  const algorithm = createSequence(createOid('pbewithSHAAnd40BitRC2-CBC'), parameters);
  const content = createSequence(createOid('data'), algorithm, createTagged(cipher.output.getBytes()));
  return createTypedValue('encryptedData', createSequence(createInteger(0), content));
}

function encodeArchive(contents, password) {
  const salt = random.getBytesSync(8);
  const mac = hmac.create();
  mac.start(md.sha1.create(), deriveKey(password, salt, 'mac', 20));
  mac.update(encodeDer(createSequence(...contents)));
  const algorithm = createSequence(createOid('sha1'), createNode(asn1.Type.NULL, ''));
  const digest = createSequence(algorithm, createOctets(mac.getMac().getBytes()));
  const macData = createSequence(digest, createOctets(salt), createInteger(ITERATION_COUNT));
  return Buffer.from(encodeDer(createSequence(createInteger(3), createDataContent(...contents), macData)), 'binary');
}

/** The legacy format of Windows and OpenSSL 1: certificates under 40-bit RC2, and the key under 3DES. */
export function encodeRc2Archive(privateKeyPem, certificatePems, password) {
  const certificates = createRc2Content(certificatePems.map(createCertificateBag), password);
  return encodeArchive([certificates, createDataContent(createKeyBag(privateKeyPem, password, '3des'))], password);
}

/** The format of OpenSSL 3, where the AES key derives from the password's UTF-8 bytes. */
export function encodeAesArchive(privateKeyPem, certificatePems, password) {
  const keyBag = createKeyBag(privateKeyPem, util.encodeUtf8(password), 'aes256');
  return encodeArchive([createDataContent(...certificatePems.map(createCertificateBag), keyBag)], password);
}
