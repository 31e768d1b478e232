import { buildPriceEdits, getPriceId } from '@prumo/domain/inventory';
import defineOperation from '../queue/defineOperation';
import defineRecordOperations from '../queue/defineRecordOperations';
import { enqueueOperations } from '../queue/thunks';

export const supplierOperations = defineRecordOperations({
  recordType: 'supplier',
  collectionPath: '/suppliers',
  getRecordPath: ({ id }) => `/suppliers/${id}?includePrices=false`,
  labelKey: 'uploads.supplier',
  describeFields: ({ name, taxId, storeIds }, { getRecord, t, formatters }) => ({
    [t('common.name')]: name,
    CNPJ: taxId && formatters.formatTaxId(taxId),
    [t('suppliers.servedStores')]:
      storeIds?.map((id) => getRecord('store', id)?.name).join(', ') ?? t('suppliers.servesAll'),
  }),
});

export const { saveRecord: saveSupplier, deleteRecord: deleteSupplier } = supplierOperations;

export const buildSavePriceOperation = defineOperation({
  type: 'supplierPrice/save',
  getSubjectId: ({ supplierId, edit }) => getPriceId({ supplierId, ...edit }),
  listDependencyIds: ({ supplierId, edit }) => [supplierId, edit.productId],
  describeOperation: ({ name, edit }) => ({ labelKey: 'uploads.supplierPrice', name, storeId: edit.storeId }),
  buildRequests: ({ id: writeId, createdAt: updatedAt, payload: { supplierId, edit } }) => [
    {
      method: 'PUT',
      path: `/suppliers/${supplierId}/prices?includePrices=false`,
      body: { ...edit, updatedAt, writeId },
    },
  ],
  applyOperation(records, { createdAt, payload: { supplierId, edit } }) {
    const { productId, storeId, priceCents, packSize = null } = edit;
    const id = getPriceId({ supplierId, productId, storeId });
    const storedPrice = records.get('supplierPrice', id);
    const updatedAt = storedPrice?.priceCents === priceCents ? storedPrice.updatedAt : createdAt;
    if (priceCents === null) records.delete('supplierPrice', id);
    else records.put('supplierPrice', { id, supplierId, productId, storeId, priceCents, packSize, updatedAt });
  },
  supersedesOperation: () => true,
  describeConflict({ subjectId, payload, error }, { getRecord, t, formatters }) {
    if (error.code !== 'stale_edit') return null;
    const { priceCents = null, packSize = null } = getRecord('supplierPrice', subjectId) ?? {};
    const { edit } = payload;
    const buildRow = (label, format, ownValue, storedValue) => ({
      label,
      ownText: ownValue ? format(ownValue) : null,
      storedText: storedValue ? format(storedValue) : null,
    });
    return {
      rows: [
        buildRow(t('uploads.supplierPrice'), formatters.formatMoney, edit.priceCents, priceCents),
        buildRow(t('suppliers.packSizeName'), formatters.formatNumber, edit.packSize, packSize),
      ].filter(({ ownText, storedText }) => ownText !== storedText),
      payload: { ...payload, edit: { ...edit, basePriceCents: priceCents, basePackSize: packSize } },
    };
  },
});

/** Queues each price of `product` that the price form's `values` change for `storeId`. */
export function savePrices({ supplier, product, storeId }, values) {
  const name = `${product.name} · ${supplier.name}`;
  const edits = buildPriceEdits(supplier, { productId: product.id, storeId }, values);
  return enqueueOperations(
    edits.map((edit) =>
      buildSavePriceOperation({ supplierId: supplier.id, name, edit: { ...edit, unit: product.unit } }),
    ),
  );
}
