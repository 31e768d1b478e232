// The interpolated values are validated CNPJs, access keys and numbers, so none needs escaping.
import { formatInstant } from '@prumo/domain/time';
import { SignedXml } from 'xml-crypto';

const NFE_NAMESPACE = 'http://www.portalfiscal.inf.br/nfe';
const DISTRIBUTION_NAMESPACE = `${NFE_NAMESPACE}/wsdl/NFeDistribuicaoDFe`;
const EVENT_NAMESPACE = `${NFE_NAMESPACE}/wsdl/NFeRecepcaoEvento4`;
const SIGNATURE_NAMESPACE = 'http://www.w3.org/2000/09/xmldsig#';
const CANONICALIZATION = 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315';
const PRODUCTION_ENVIRONMENT = 1;
const NATIONAL_AUTHORITY = 91;
const AWARENESS_EVENT_TYPE = 210210;

const formatNsu = (nsu) => String(nsu).padStart(15, '0');

function buildDistributionRequest(taxId, queryXml) {
  return {
    action: `${DISTRIBUTION_NAMESPACE}/nfeDistDFeInteresse`,
    bodyXml:
      `<nfeDistDFeInteresse xmlns="${DISTRIBUTION_NAMESPACE}"><nfeDadosMsg>` +
      `<distDFeInt xmlns="${NFE_NAMESPACE}" versao="1.01">` +
      `<tpAmb>${PRODUCTION_ENVIRONMENT}</tpAmb><CNPJ>${taxId}</CNPJ>${queryXml}` +
      '</distDFeInt></nfeDadosMsg></nfeDistDFeInteresse>',
  };
}

export function buildBatchRequest({ taxId, lastNsu }) {
  return buildDistributionRequest(taxId, `<distNSU><ultNSU>${formatNsu(lastNsu)}</ultNSU></distNSU>`);
}

export function buildDocumentRequest({ taxId, nsu }) {
  return buildDistributionRequest(taxId, `<consNSU><NSU>${formatNsu(nsu)}</NSU></consNSU>`);
}

function signEvent(eventXml, { privateKeyPem, certificatePem }) {
  const signer = new SignedXml({
    privateKey: privateKeyPem,
    publicCert: certificatePem,
    canonicalizationAlgorithm: CANONICALIZATION,
    signatureAlgorithm: `${SIGNATURE_NAMESPACE}rsa-sha1`,
  });
  signer.addReference({
    xpath: "//*[local-name()='infEvento']",
    transforms: [`${SIGNATURE_NAMESPACE}enveloped-signature`, CANONICALIZATION],
    digestAlgorithm: `${SIGNATURE_NAMESPACE}sha1`,
  });
  signer.computeSignature(eventXml);
  return signer.getSignedXml();
}

function buildAwarenessEvent(taxId, accessKey, sentAt) {
  return (
    `<evento xmlns="${NFE_NAMESPACE}" versao="1.00"><infEvento Id="ID${AWARENESS_EVENT_TYPE}${accessKey}01">` +
    `<cOrgao>${NATIONAL_AUTHORITY}</cOrgao><tpAmb>${PRODUCTION_ENVIRONMENT}</tpAmb>` +
    `<CNPJ>${taxId}</CNPJ><chNFe>${accessKey}</chNFe>` +
    `<dhEvento>${formatInstant(sentAt, 'America/Sao_Paulo', 'YYYY-MM-DDTHH:mm:ssZ')}</dhEvento>` +
    `<tpEvento>${AWARENESS_EVENT_TYPE}</tpEvento><nSeqEvento>1</nSeqEvento><verEvento>1.00</verEvento>` +
    '<detEvento versao="1.00"><descEvento>Ciencia da Operacao</descEvento></detEvento>' +
    '</infEvento></evento>'
  );
}

export function buildAwarenessRequest({ credentials, taxId, accessKeys, sentAt }) {
  const events = accessKeys.map((accessKey) => signEvent(buildAwarenessEvent(taxId, accessKey, sentAt), credentials));
  return {
    action: `${EVENT_NAMESPACE}/nfeRecepcaoEventoNF`,
    bodyXml:
      `<nfeDadosMsg xmlns="${EVENT_NAMESPACE}"><envEvento xmlns="${NFE_NAMESPACE}" versao="1.00">` +
      `<idLote>${sentAt.getTime()}</idLote>${events.join('')}</envEvento></nfeDadosMsg>`,
  };
}
