// Each payload has the invoice's `id`, `storeId` and issuer `name`. For an invoice that is too old to be synced, it also
// has the `cachedInvoice` that the user saw.
import defineOperation from '../queue/defineOperation';

function defineInvoiceUpdate({ type, action, labelKey, buildBody, buildChangedFields }) {
  return defineOperation({
    type,
    describeOperation: ({ name, storeId }) => ({ labelKey, name, storeId }),
    applyOperation(records, operation) {
      const { id, cachedInvoice } = operation.payload;
      if (cachedInvoice) records.insert('invoice', cachedInvoice);
      records.update('invoice', id, buildChangedFields(operation));
    },
    buildRequests: (operation) => [
      { method: 'POST', path: `/invoices/${operation.payload.id}/${action}`, body: buildBody(operation) },
    ],
  });
}

export const buildConfirmOperation = defineInvoiceUpdate({
  type: 'invoice/confirm',
  action: 'confirm',
  labelKey: 'uploads.invoiceReview',
  buildBody: ({ payload }) => ({ reviewReasons: payload.reviewReasons }),
  buildChangedFields: ({ payload }) => ({ confirmedReasons: payload.reviewReasons }),
});

// The payables are not predicted, because the server can have newer instalments than the device.
export const buildConvertOperation = defineInvoiceUpdate({
  type: 'invoice/convert',
  action: 'payables',
  labelKey: 'uploads.invoicePayables',
  buildBody: ({ id: writeId, createdAt, payload: { category, dueDate } }) => ({
    category,
    dueDate,
    convertedAt: createdAt,
    writeId,
  }),
  buildChangedFields: ({ createdAt }) => ({ convertedAt: createdAt }),
});

export const buildMoveOperation = defineInvoiceUpdate({
  type: 'invoice/move',
  action: 'move',
  labelKey: 'uploads.invoiceMove',
  buildBody: ({ id: writeId, payload }) => ({ storeId: payload.targetStoreId, writeId }),
  buildChangedFields: ({ payload }) => ({ storeId: payload.targetStoreId }),
});

export const buildDeleteOperation = defineOperation({
  type: 'invoice/delete',
  describeOperation: ({ name, storeId }) => ({ labelKey: 'uploads.invoiceDeletion', name, storeId }),
  applyOperation: (records, { payload }) => records.delete('invoice', payload.id),
  buildRequests: ({ payload }) => [{ method: 'DELETE', path: `/invoices/${payload.id}` }],
});
