import { convertRecordWrite, tagRecords } from './convertRecordWrite';

function convertLists({ listRecords }) {
  return {
    records: [
      ...tagRecords('financeEntry', listRecords(/^(\/finance\/entries\?|upcomingPayables:)/)),
      ...tagRecords('invoice', listRecords(/^\/invoices\?/)),
    ],
  };
}

function convertInvoiceWrite({ request, recordId: id, storeId, summary }) {
  const { path, body } = request ?? {};
  const buildOperations = (type, fields) => [{ type, payload: { id, storeId, name: summary.name, ...fields } }];
  if (path === `/invoices/${id}/confirm`) return buildOperations('invoice/confirm', body);
  if (path === `/invoices/${id}/payables`) return buildOperations('invoice/convert', body);
  if (path === `/invoices/${id}/move`) return buildOperations('invoice/move', { targetStoreId: body.storeId });
  return null;
}

function convertItem(item) {
  return (
    convertRecordWrite(item, { recordType: 'financeEntry', collectionPath: '/finance/entries' }) ??
    convertInvoiceWrite(item)
  );
}

export default { convertLists, convertItem };
