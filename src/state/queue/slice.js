// A queue item's status is one of:
//   held     Not complete yet, such as an answer that awaits its location fix.
//   waiting  Ready to send once the items that it depends on are acknowledged.
//   sending  In flight.
//   delayed  Waiting for its retry delay.
//   failed   Rejected with a 4xx. Only the user resends or discards it.
// After a restart, every item that is not failed is waiting.
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { syncRequested } from '../connection/slice';

const queueAdapter = createEntityAdapter();

const queueSlice = createSlice({
  name: 'queue',
  initialState: queueAdapter.getInitialState(),
  reducers: {
    itemsSaved: queueAdapter.setMany,
    itemsRemoved: queueAdapter.removeMany,
    itemsUpdated(state, { payload: { itemIds, fields } }) {
      for (const itemId of itemIds) {
        if (state.entities[itemId]) Object.assign(state.entities[itemId], fields);
      }
    },
  },
  // One reducer ends every delay, so that items with the same batchKey become ready together.
  extraReducers: (builder) =>
    builder.addCase(syncRequested, (state) => {
      for (const item of Object.values(state.entities)) {
        if (item.status === 'delayed') item.status = 'waiting';
      }
    }),
});

export const { itemsSaved, itemsRemoved, itemsUpdated } = queueSlice.actions;
export default queueSlice.reducer;

export const { selectAll: selectQueueItems, selectById: selectQueueItem } = queueAdapter.getSelectors(
  (state) => state.queue,
);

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
