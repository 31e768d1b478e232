import { gzipSync } from 'node:zlib';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from './invoiceXml.js';

/** Lists the XML that every CNPJ receives. The dairy's access key arrives three times. */
function listFixedDocuments(recipientTaxId, today) {
  const buildFields = (ageDays, fields) =>
    buildInvoiceFields({ recipientTaxId, issuedAt: `${addDays(today, -ageDays)}T09:30:00-03:00`, ...fields });

  const dairy = buildFields(2, {
    total: '2850.00',
    installments: [7, 14, 21].map((dayCount) => [addDays(today, dayCount), '950.00']),
  });
  const produce = buildFields(1, {
    number: 88412,
    issuerTaxId: '12ABC34501DE35',
    issuerName: 'Hortifruti Vale Verde Ltda',
    total: '642.35',
  });
  const beverages = buildFields(4, {
    number: 30977,
    issuerTaxId: '98765432000198',
    issuerName: 'Distribuidora de Bebidas Ipê Ltda',
    total: '1318.90',
  });
  return [
    buildSummaryXml(dairy),
    buildInvoiceXml(dairy),
    buildInvoiceXml(dairy),
    buildSummaryXml(produce),
    buildInvoiceXml(beverages),
    buildEventXml(beverages),
  ];
}

/** An InvoiceSource with fixed documents, dated in the days before its first request. */
export function createFakeInvoiceSource(clock) {
  let today = null;

  function buildResponse(taxId, matchesNsu) {
    today ??= getLocalDate(clock.now(), 'America/Sao_Paulo');
    const xmlDocuments = listFixedDocuments(taxId, today);
    const documents = xmlDocuments
      .map((xml, index) => ({ nsu: index + 1, gzipBytes: gzipSync(xml) }))
      .filter((document) => matchesNsu(document.nsu));
    const maxNsu = xmlDocuments.length;
    return { statusCode: documents.length > 0 ? 138 : 137, lastNsu: maxNsu, maxNsu, documents };
  }

  return {
    fetchBatch: async ({ taxId, lastNsu }) => buildResponse(taxId, (nsu) => nsu > lastNsu),
    fetchDocument: async (query) => buildResponse(query.taxId, (nsu) => nsu === query.nsu),
    sendAwarenessEvents: async ({ accessKeys }) => ({
      statusCode: 128,
      events: accessKeys.map((accessKey) => ({ accessKey, statusCode: 135 })),
    }),
  };
}
