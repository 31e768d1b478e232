import { X509Certificate } from 'node:crypto';
import https from 'node:https';

const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const CERTIFICATE_ALERT_CODE = /ALERT_.*(CERTIFICATE|UNKNOWN_CA)/;

function buildEnvelope(bodyXml) {
  return (
    '<?xml version="1.0" encoding="utf-8"?><soap:Envelope xmlns:soap="http://www.w3.org/2003/05/soap-envelope">' +
    `<soap:Body>${bodyXml}</soap:Body></soap:Envelope>`
  );
}

async function readResponseBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) throw new Error(`The response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Keeps demo and test certificates, which are self-signed, from ever being presented to SEFAZ. */
function requireIssuedCertificate({ certificatePem }) {
  const certificate = new X509Certificate(certificatePem);
  if (certificate.verify(certificate.publicKey)) {
    throw Object.assign(new Error('The certificate is self-signed'), { isCertificateRejected: true });
  }
}

/** Posts a SOAP 1.2 request over mutual TLS and returns the response body. A failure has `isCertificateRejected`. */
export async function postSoapRequest(url, { action, bodyXml }, { credentials, trustedRootsPem, timeoutMs }) {
  requireIssuedCertificate(credentials);
  const options = {
    method: 'POST',
    headers: { 'Content-Type': `application/soap+xml; charset=utf-8; action="${action}"` },
    key: credentials.privateKeyPem,
    cert: credentials.certificatePem + credentials.chainPem,
    ca: trustedRootsPem,
    // The shared agent would keep each company's private key in memory as a connection pool key.
    agent: false,
    signal: AbortSignal.timeout(timeoutMs),
  };
  const response = await new Promise((resolve, reject) => {
    const rejectWithCause = (error) =>
      reject(Object.assign(error, { isCertificateRejected: CERTIFICATE_ALERT_CODE.test(error.code) }));
    https.request(url, options, resolve).on('error', rejectWithCause).end(buildEnvelope(bodyXml));
  });

  if (response.statusCode !== 200) {
    response.destroy();
    const error = new Error(`POST ${url} returned HTTP ${response.statusCode}`);
    throw Object.assign(error, { isCertificateRejected: response.statusCode === 403 });
  }
  return readResponseBody(response);
}
