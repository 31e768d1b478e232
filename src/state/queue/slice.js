// A queue item's status is one of:
//   held     Not complete yet, such as an answer that awaits its location fix.
//   waiting  Ready to send once the items that it depends on are acknowledged.
//   sending  In flight.
//   delayed  Waiting for its retry delay.
//   failed   Rejected with a 4xx. Only the user resends, corrects or discards it.
// After a restart, every item that is not failed is waiting.
import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { isRetryTrigger } from '../connection/slice';

function updateItems(state, shouldUpdate, fields) {
  return original(state).map((item) => (shouldUpdate(item) ? { ...item, ...fields } : item));
}

// The state is the items in queue order. Reducers search `original(state)`, because drafting every item is slow.
const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    itemsSaved(state, { payload: savedItems }) {
      for (const savedItem of savedItems) {
        const index = original(state).findIndex((item) => item.id === savedItem.id);
        if (index === -1) state.push(savedItem);
        else state[index] = savedItem;
      }
    },
    itemsRemoved: (state, { payload: itemIds }) => original(state).filter((item) => !itemIds.includes(item.id)),
    itemsUpdated: (state, { payload: { itemIds, fields } }) =>
      updateItems(state, (item) => itemIds.includes(item.id), fields),
  },
  // One reducer ends every delay, so that items with the same batchKey become ready together.
  extraReducers: (builder) =>
    builder.addMatcher(isRetryTrigger, (state) =>
      updateItems(state, (item) => item.status === 'delayed', { status: 'waiting' }),
    ),
});

export const { itemsSaved, itemsRemoved, itemsUpdated } = queueSlice.actions;
export default queueSlice.reducer;

export const selectQueueItems = (state) => state.queue;
export const selectQueueItem = (state, itemId) => state.queue.find((item) => item.id === itemId);

/** Selects the set of `groupId`s with unsent items. Users see a group, such as a run and its photos, as one item. */
export const selectUnsentGroupIds = createSelector(
  selectQueueItems,
  (items) => new Set(items.map((item) => item.groupId)),
);

export const selectFailedGroupIds = createSelector(
  selectQueueItems,
  (items) => new Set(items.filter((item) => item.status === 'failed').map((item) => item.groupId)),
);

export const selectUnsentCount = (state) => selectUnsentGroupIds(state).size;

/** Selects each group as `{id, items}`, those with a failed item first. */
export const selectUnsentGroups = createSelector(
  selectQueueItems,
  selectFailedGroupIds,
  selectUnsentGroupIds,
  (items, failedGroupIds, groupIds) => {
    const groupsById = new Map([...failedGroupIds, ...groupIds].map((id) => [id, { id, items: [] }]));
    for (const item of items) groupsById.get(item.groupId).items.push(item);
    return [...groupsById.values()];
  },
);
