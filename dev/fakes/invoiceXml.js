// Small NF-e documents with the elements that Prumo reads.
import { computeCheckDigit } from '@prumo/domain/invoices';

export const NFE_NAMESPACE = 'http://www.portalfiscal.inf.br/nfe';

const DEFAULT_FIELDS = {
  number: 1201,
  issuerTaxId: '45723174000110',
  issuerName: 'Laticínios Serra Azul Ltda',
  recipientTaxId: '11222333000181',
  issuedAt: '2026-03-01T09:30:00-03:00',
  total: '900.00',
  installments: [],
  model: 55,
  direction: 1,
  environment: 1,
  purpose: 1,
  protocolCode: 100,
  situation: 1,
};

/** Returns the fields that the XML builders take, with a valid `accessKey`. An instalment is `[dueDate, amount]`. */
export function buildInvoiceFields(overrides = {}) {
  const fields = { ...DEFAULT_FIELDS, ...overrides };
  const yearMonth = fields.issuedAt.slice(2, 7).replace('-', '');
  const number = String(fields.number).padStart(9, '0');
  // The random code comes from the recipient, so that each CNPJ gets its own access keys.
  const code = (fields.recipientTaxId ?? '').replace(/\D/g, '').slice(-8).padStart(8, '0');
  const digits = `35${yearMonth}${fields.issuerTaxId}${fields.model}001${number}1${code}`;
  return { accessKey: digits + computeCheckDigit(digits), ...fields };
}

export function buildInvoiceXml(fields) {
  const installments = fields.installments.map(
    ([dueDate, amount]) => `<dup><dVenc>${dueDate}</dVenc><vDup>${amount}</vDup></dup>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<nfeProc xmlns="${NFE_NAMESPACE}" versao="4.00">
  <NFe>
    <infNFe Id="NFe${fields.accessKey}" versao="4.00">
      <ide>
        <mod>${fields.model}</mod><nNF>${fields.number}</nNF><dhEmi>${fields.issuedAt}</dhEmi>
        <tpNF>${fields.direction}</tpNF><tpAmb>${fields.environment}</tpAmb><finNFe>${fields.purpose}</finNFe>
      </ide>
      <emit><CNPJ>${fields.issuerTaxId}</CNPJ><xNome>${fields.issuerName}</xNome></emit>
      ${fields.recipientTaxId ? `<dest><CNPJ>${fields.recipientTaxId}</CNPJ></dest>` : ''}
      <det nItem="1"><prod><xProd>Mercadorias</xProd><vProd>${fields.total}</vProd></prod></det>
      <total><ICMSTot><vNF>${fields.total}</vNF></ICMSTot></total>
      <cobr>${installments.join('')}</cobr>
    </infNFe>
  </NFe>
  <protNFe><infProt><chNFe>${fields.accessKey}</chNFe><cStat>${fields.protocolCode}</cStat></infProt></protNFe>
</nfeProc>`;
}

export function buildSummaryXml(fields) {
  return `<resNFe xmlns="${NFE_NAMESPACE}" versao="1.01">
  <chNFe>${fields.accessKey}</chNFe><CNPJ>${fields.issuerTaxId}</CNPJ><xNome>${fields.issuerName}</xNome>
  <dhEmi>${fields.issuedAt}</dhEmi><tpNF>${fields.direction}</tpNF><vNF>${fields.total}</vNF>
  <dhRecbto>${fields.issuedAt}</dhRecbto><cSitNFe>${fields.situation}</cSitNFe>
</resNFe>`;
}

export function buildEventXml({ accessKey }, { eventType = 110111, statusCode = 135 } = {}) {
  return `<procEventoNFe xmlns="${NFE_NAMESPACE}" versao="1.00">
  <evento><infEvento><chNFe>${accessKey}</chNFe><tpEvento>${eventType}</tpEvento></infEvento></evento>
  <retEvento><infEvento><cStat>${statusCode}</cStat></infEvento></retEvento>
</procEventoNFe>`;
}
