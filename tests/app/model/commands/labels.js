import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import {
  createProductDraft,
  createRelabelDraft,
  listOpenCopyNumbers,
  listRelabelHandlings,
  printerSchema,
} from '@prumo/domain/labels';
import { buildPrinter, createLabel, createPrinter } from '../../../../dev/demo/labels';
import { deleteSavedBatch, replaceDrafts, saveDraftsAsBatch } from '../../../../src/state/labels/draftThunks';
import {
  markContainers,
  recordDrafts,
  relabelContainer,
  undoLabelOutcome,
} from '../../../../src/state/labels/labelThunks';
import { deletePrinter, saveLabelLocale, savePrinter } from '../../../../src/state/labels/printerThunks';
import { listUnprintedCopies, markLabelsPrinted } from '../../../../src/state/labels/printThunks';
import { selectStockedProducts } from '../../../../src/state/products/selectors';
import { deleteWasteEntry, recordWaste } from '../../../../src/state/waste/thunks';
import expectDeleted from './expectDeleted';

const drawProduct = ({ getState, store, drawItem }) => drawItem(selectStockedProducts(getState(), store.id));

function drawOpenContainer({ listRecords, drawItem }) {
  const listContainers = (label) => listOpenCopyNumbers(label).map((copyNumber) => ({ label, copyNumber }));
  return drawItem(listRecords('label').flatMap(listContainers));
}

/** Chooses three labels of a product, and returns whether the store has one. */
function chooseDrafts(context) {
  const product = drawProduct(context);
  if (product) context.dispatch(replaceDrafts(context.store.id, [{ ...createProductDraft(product), copyCount: 3 }]));
  return Boolean(product);
}

async function createData({ owner, store, otherStore }) {
  for (const targetStore of [store, otherStore]) {
    await createPrinter(owner, targetStore);
    await createLabel(owner, targetStore, { copyCount: 4, printed: false });
  }
}

async function recordLabel(context) {
  if (!chooseDrafts(context)) return undefined;
  const [label] = await context.dispatch(recordDrafts(context.store));
  return { storedSql: 'SELECT FROM labels WHERE id = $1 AND by_user_id = $2', values: [label.id, label.byUserId] };
}

async function markPrinted({ dispatch, listRecords, drawItem }) {
  const label = drawItem(dispatch(listUnprintedCopies(listRecords('label'))));
  if (!label) return undefined;
  await dispatch(markLabelsPrinted([label]));
  return { storedSql: 'SELECT FROM labels WHERE id = $1 AND printed', values: [label.id] };
}

async function markContainer(context) {
  const container = drawOpenContainer(context);
  if (!container) return undefined;
  const outcomeIds = await context.dispatch(markContainers([container], context.drawItem(['used', 'discarded'])));
  return { storedSql: 'SELECT FROM label_outcomes WHERE id = $1', values: outcomeIds };
}

async function undoMark({ dispatch, listRecords, drawItem }) {
  const isUndoable = ({ outcome, undoneAt }) => outcome !== 'relabelled' && !undoneAt;
  const label = drawItem(listRecords('label').filter(({ outcomes }) => outcomes.some(isUndoable)));
  if (!label) return undefined;
  const { id } = label.outcomes.find(isUndoable);
  await dispatch(undoLabelOutcome(label, id));
  return {
    storedSql:
      'SELECT WHERE NOT EXISTS (SELECT FROM label_outcomes WHERE id = $1 AND copy_count > 0 AND undone_at IS NULL)',
    values: [id],
  };
}

async function portionContainer(context) {
  const { dispatch, store, adapters } = context;
  const container = drawOpenContainer(context);
  if (!container || listRelabelHandlings(container.label, adapters.clock.now().toISOString()).length === 0)
    return undefined;
  const [label] = await dispatch(relabelContainer(store, container, createRelabelDraft(container.label, 'portioned')));
  return {
    storedSql: 'SELECT FROM labels WHERE id = $1 AND source_label_id = $2',
    values: [label.id, container.label.id],
  };
}

async function saveBatch(context) {
  if (chooseDrafts(context)) await context.dispatch(saveDraftsAsBatch(context.store.id, 'Manhã'));
}

async function addWaste(context) {
  const fields = { productId: drawProduct(context)?.id, productName: context.marker, reason: 'spoiled' };
  await context.dispatch(recordWaste(context.store.id, fields));
  return { storedSql: 'SELECT FROM waste_entries WHERE product_name = $1', values: [context.marker] };
}

async function addPrinter({ dispatch, store, marker }) {
  const id = await dispatch(
    savePrinter(store.id, printerSchema.parse(buildPrinter(store, { name: marker, isDefault: true }))),
  );
  return { storedSql: 'SELECT FROM printers WHERE id = $1', values: [id] };
}

async function renamePrinter({ dispatch, store, listRecords, openRecord, marker }) {
  const printer = openRecord(listRecords('printer'));
  if (!printer) return undefined;
  await dispatch(savePrinter(store.id, printerSchema.parse({ ...printer, name: marker }), printer));
  return { previousMarker: printer.name };
}

async function changeLabelLocale({ dispatch, store, drawItem }) {
  await dispatch(saveLabelLocale(store, drawItem(['pt-BR', 'en'])));
}

function createRemoval(recordType, tableName, deleteRecord) {
  return async ({ dispatch, listRecords, openRecord }) => {
    const record = openRecord(listRecords(recordType));
    if (!record) return undefined;
    await dispatch(deleteRecord(record));
    return expectDeleted(tableName, record.id);
  };
}
const removeBatch = createRemoval('labelBatch', 'label_batches', deleteSavedBatch);
const removeWaste = createRemoval('wasteEntry', 'waste_entries', deleteWasteEntry);
const removePrinter = createRemoval('printer', 'printers', deletePrinter);

export default {
  createData,
  commands: [
    { type: 'label/create', roles: KITCHEN_ROLES, run: recordLabel },
    { type: 'label/markPrinted', roles: KITCHEN_ROLES, run: markPrinted },
    { type: 'label/addOutcome', roles: KITCHEN_ROLES, run: markContainer },
    { type: 'label/undoOutcome', roles: KITCHEN_ROLES, run: undoMark },
    { type: 'label/create', roles: KITCHEN_ROLES, run: portionContainer },
    { type: 'labelBatch/save', roles: KITCHEN_ROLES, run: saveBatch },
    { type: 'labelBatch/delete', roles: KITCHEN_ROLES, run: removeBatch },
    { type: 'wasteEntry/create', roles: KITCHEN_ROLES, run: addWaste },
    { type: 'wasteEntry/delete', roles: KITCHEN_ROLES, run: removeWaste },
    { type: 'printer/save', roles: MANAGER_ROLES, run: addPrinter },
    { type: 'printer/save', roles: MANAGER_ROLES, run: renamePrinter },
    { type: 'printer/delete', roles: MANAGER_ROLES, run: removePrinter },
    { type: 'store/saveLabelLocale', roles: MANAGER_ROLES, run: changeLabelLocale },
  ],
};
