import { once } from 'node:events';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { getTaxIdRoot } from '@prumo/domain/invoices';
import { SignedXml } from 'xml-crypto';
import { createCertificate } from '../../dev/fakes/certificates.js';
import { NFE_NAMESPACE } from '../../dev/fakes/invoiceXml.js';
import { createTaxpayerAccount } from './sefazRules.js';

const HOST = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;
const ACTIONS_BY_PATH = {
  '/distribution': `${NFE_NAMESPACE}/wsdl/NFeDistribuicaoDFe/nfeDistDFeInteresse`,
  '/events': `${NFE_NAMESPACE}/wsdl/NFeRecepcaoEvento4/nfeRecepcaoEventoNF`,
};

const hasSoapAction = ({ headers, url }) =>
  headers['content-type'] === `application/soap+xml; charset=utf-8; action="${ACTIONS_BY_PATH[url]}"`;
const readElement = (xml, name) => xml.match(`<${name}>(.*?)</${name}>`)?.[1];
const formatNsu = (nsu) => String(nsu).padStart(15, '0');

function buildEnvelope(bodyXml) {
  return `<s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope"><s:Body>${bodyXml}</s:Body></s:Envelope>`;
}

function buildDistributionResult({ statusCode, lastNsu, maxNsu, documents = [] }) {
  const nsuXml = `<ultNSU>${formatNsu(lastNsu)}</ultNSU><maxNSU>${formatNsu(maxNsu)}</maxNSU>`;
  const documentsXml = documents.map(
    ({ nsu, content }) => `<docZip NSU="${formatNsu(nsu)}">${gzipSync(content).toString('base64')}</docZip>`,
  );
  return `<nfeDistDFeInteresseResponse><nfeDistDFeInteresseResult><retDistDFeInt xmlns="${NFE_NAMESPACE}">
    <cStat>${statusCode}</cStat>${lastNsu === undefined ? '' : nsuXml}
    <loteDistDFeInt>${documentsXml.join('')}</loteDistDFeInt>
  </retDistDFeInt></nfeDistDFeInteresseResult></nfeDistDFeInteresseResponse>`;
}

function buildEventResult({ statusCode, events = [] }) {
  const eventsXml = events.map(
    (event) =>
      `<retEvento><infEvento><cStat>${event.statusCode}</cStat><chNFe>${event.accessKey}</chNFe></infEvento></retEvento>`,
  );
  return `<nfeRecepcaoEventoNFResult><retEnvEvento xmlns="${NFE_NAMESPACE}">
    <cStat>${statusCode}</cStat>${eventsXml.join('')}
  </retEnvEvento></nfeRecepcaoEventoNFResult>`;
}

function hasValidSignature(eventXml, clientCertificate) {
  const verifier = new SignedXml({ publicCert: clientCertificate.toString() });
  verifier.loadSignature(eventXml.match(/<Signature .*<\/Signature>/)[0]);
  return verifier.checkSignature(eventXml);
}

function answerQuery(account, { type, taxId, nsu }, xml, clientCertificate) {
  if (!clientCertificate.subject.includes(`:${getTaxIdRoot(taxId)}`)) return { statusCode: 593 };
  if (type === 'distNSU') return account.queryBatch(nsu);
  if (type === 'consNSU') return account.queryDocument(nsu);

  const events = xml.match(/<evento .*?<\/evento>/g).map((eventXml) => {
    const accessKey = readElement(eventXml, 'chNFe');
    const isSigned = hasValidSignature(eventXml, clientCertificate);
    return { accessKey, statusCode: isSigned ? account.registerAwareness(accessKey) : 297 };
  });
  return { statusCode: 128, events };
}

/** Starts a stateful mock of SEFAZ on loopback. It requires a client certificate that its `authority` issued. */
export async function startSefazServer(clock) {
  const authority = createCertificate({ commonName: 'Test CA', extensions: [{ name: 'basicConstraints', cA: true }] });
  const { certificatePem, privateKeyPem } = createCertificate({
    commonName: HOST,
    issuer: authority,
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }] }],
  });
  const accountsByTaxId = new Map();
  const queries = [];
  const interceptors = [];

  function getAccount(taxId) {
    if (!accountsByTaxId.has(taxId)) accountsByTaxId.set(taxId, createTaxpayerAccount(clock));
    return accountsByTaxId.get(taxId);
  }

  async function handleRequest(request, response) {
    if (!hasSoapAction(request)) {
      response.writeHead(415).end();
      return;
    }
    const xml = await text(request);
    const [, type] = xml.match(/<(distNSU|consNSU|envEvento)/);
    const nsu = Number(readElement(xml, 'ultNSU') ?? readElement(xml, 'NSU'));
    const query = { type, taxId: readElement(xml, 'CNPJ'), nsu };
    queries.push(query);

    const result =
      (await interceptors.shift()?.(query)) ??
      answerQuery(getAccount(query.taxId), query, xml, request.socket.getPeerX509Certificate());
    const buildResult = request.url === '/events' ? buildEventResult : buildDistributionResult;
    response.writeHead(result.httpStatus ?? 200).end(buildEnvelope(buildResult(result)));
  }

  const tlsOptions = { key: privateKeyPem, cert: certificatePem, ca: authority.certificatePem, requestCert: true };
  const httpsServer = https.createServer(tlsOptions, handleRequest).listen(0, HOST);
  let connectionCount = 0;
  httpsServer.on('connection', () => {
    connectionCount += 1;
  });
  await once(httpsServer, 'listening');
  const origin = `https://${HOST}:${httpsServer.address().port}`;

  return {
    authority,
    queries,
    getAccount,
    getConnectionCount: () => connectionCount,
    sourceOptions: {
      distributionUrl: `${origin}/distribution`,
      eventUrl: `${origin}/events`,
      trustedRootsPem: authority.certificatePem,
    },
    /** Calls `interceptor` on the next request. A result that it returns replaces the account's own answer. */
    interceptNextRequest: (interceptor) => interceptors.push(interceptor),
    resetState() {
      accountsByTaxId.clear();
      connectionCount = 0;
      queries.length = 0;
      interceptors.length = 0;
    },
    stop() {
      httpsServer.close();
      httpsServer.closeAllConnections();
    },
  };
}
