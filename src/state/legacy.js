// TEMPORARY: lets the features that are not ported yet load. The last port deletes this file.
import { selectList } from './lists/slice';

const fail = () => {
  throw new Error('This write has not been ported to operations');
};
const NO_ITEMS = [];
export const selectRecords = (state, source) => selectList(state, source).records;
export const selectQueueItems = () => NO_ITEMS;
export const getListKey = (source) => source.key ?? source.path;
export const [putRecord, putDocument, removeRecord, saveRecord, deleteRecord] = Array(5).fill(fail);
export const [enqueueWrites, saveLocalChanges, discardItem, sendQueuedRequest] = Array(4).fill(fail);
