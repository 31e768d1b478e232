import { createSlice } from '@reduxjs/toolkit';

export const LOCATION_TIMEOUT_MS = 15_000;

const locationSlice = createSlice({
  name: 'location',
  // status is searching, found, denied (no permission) or unavailable (location services are off).
  initialState: { openRunCount: 0, status: 'searching', fix: null },
  reducers: {
    runOpened(state) {
      state.openRunCount += 1;
    },
    runClosed(state) {
      state.openRunCount -= 1;
    },
    watchStatusChanged(state, { payload: status }) {
      Object.assign(state, { status, fix: null });
    },
    fixReceived(state, { payload: fix }) {
      Object.assign(state, { status: 'found', fix });
    },
  },
});

export const { runOpened, runClosed, watchStatusChanged, fixReceived } = locationSlice.actions;
export default locationSlice.reducer;

export const selectLocation = (state) => state.location;
export const selectIsLocationOff = (state) => ['denied', 'unavailable'].includes(state.location.status);

/** Selects an answer's location fields from the last fix, or null unless that fix is within 15 s of `answeredAt`. */
export function selectAnswerLocation(state, answeredAt, clockOffsetMs) {
  if (!state.location.fix) return null;
  const { timestampMs, ...location } = state.location.fix;
  // A fix is stamped with satellite time or with the device's clock, depending on its provider.
  const isFresh = [timestampMs, timestampMs + clockOffsetMs].some(
    (fixTimeMs) => Math.abs(fixTimeMs - Date.parse(answeredAt)) <= LOCATION_TIMEOUT_MS,
  );
  return isFresh ? location : null;
}
