// State that the device's accounts share. An account's `pinStatus` is one of:
//   none     It has no PIN, so once it is locked only a new sign-in opens it.
//   set      Its PIN opens it.
//   blocked  Too many wrong PINs were entered, so only a new sign-in opens it.
import { isClockSkewed } from '@prumo/domain/time';
import { createSlice } from '@reduxjs/toolkit';

export const selectAccount = (state, userId) => state.accounts.find((account) => account.userId === userId) ?? null;
export const selectActiveAccount = (state) => selectAccount(state, state.activeUserId);
export const selectActiveAccountHasPin = (state) => selectActiveAccount(state)?.pinStatus === 'set';
export const selectIsClockSkewed = (state) => isClockSkewed(state.clockOffsetMs);
export const selectIsDeviceShared = (state) => state.accounts.length > 1;

/** An account needs a PIN on a shared device, and when it signs in by code and so has no password. */
export const selectIsPinRequired = (state) => selectIsDeviceShared(state) || selectActiveAccount(state)?.email === null;

/** Selects the number of unsent items that wait for their authors to sign in again. */
export const selectSignedOutUnsentCount = (state) =>
  Object.values(state.signedOutUnsentCounts).reduce((total, unsentCount) => total + unsentCount, 0);

/** Selects the part of the state that is saved in preference storage. */
export const selectSavedState = ({ startStatus, isAddingAccount, ...savedState }) => savedState;

function removeRetainedUser(state, userId) {
  state.retainedUserIds = state.retainedUserIds.filter((id) => id !== userId);
}

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    startStatus: 'starting',
    /** A random id of this installation, by which managers see its accounts as one device. */
    deviceId: null,
    /** The signed-in accounts: `{userId, name, email, pinStatus}`. `email` is null for one that signs in by code. */
    accounts: [],
    /** The account on screen. Null while the device is locked or has no account. */
    activeUserId: null,
    isAddingAccount: false,
    /** True from the active account's 401 until an account is opened. */
    hasSessionExpired: false,
    /** Counts of unsent items by the user id of a signed-out account. */
    signedOutUnsentCounts: {},
    /** User ids of signed-out accounts whose files can hold uploaded evidence. */
    retainedUserIds: [],
    /** Ids of the tokens in secure storage whose server sessions have yet to be revoked. */
    revocationIds: [],
    /** User ids of deleted accounts whose files have yet to be erased. */
    deletedUserIds: [],
    /** `'system'` follows the device. */
    preferences: { language: 'system', theme: 'system' },
    clockOffsetMs: 0,
    minimumTimeMs: null,
  },
  reducers: {
    deviceRestored(state, { payload }) {
      Object.assign(state, payload);
      // The person who starts the app may not be the one who last used it.
      if (selectIsDeviceShared(state) || selectActiveAccountHasPin(state)) state.activeUserId = null;
    },
    startStatusChanged(state, { payload }) {
      state.startStatus = payload;
    },
    accountSignedIn(state, { payload: account }) {
      const otherAccounts = state.accounts.filter(({ userId }) => userId !== account.userId);
      state.accounts = [...otherAccounts, { ...account, pinStatus: 'none' }];
      delete state.signedOutUnsentCounts[account.userId];
      removeRetainedUser(state, account.userId);
      deviceSlice.caseReducers.accountUnlocked(state, { payload: account.userId });
    },
    accountUpdated(state, { payload: { userId, name, email } }) {
      Object.assign(selectAccount(state, userId), { name, email });
    },
    accountSignedOut(state, { payload: { userId, unsentCount, keepsEvidence } }) {
      state.accounts = state.accounts.filter((account) => account.userId !== userId);
      if (state.activeUserId === userId) state.activeUserId = null;
      deviceSlice.caseReducers.signedOutDataChanged(state, {
        payload: { userId, unsentCount, hasEvidence: keepsEvidence },
      });
    },
    signedOutDataChanged(state, { payload: { userId, unsentCount, hasEvidence } }) {
      if (unsentCount > 0) state.signedOutUnsentCounts[userId] = unsentCount;
      removeRetainedUser(state, userId);
      if (hasEvidence) state.retainedUserIds.push(userId);
    },
    accountDeleted(state, { payload: userId }) {
      if (!state.deletedUserIds.includes(userId)) state.deletedUserIds.push(userId);
    },
    accountDataDeleted(state, { payload: userId }) {
      state.deletedUserIds = state.deletedUserIds.filter((id) => id !== userId);
      delete state.signedOutUnsentCounts[userId];
      removeRetainedUser(state, userId);
      state.hasSessionExpired = false;
    },
    sessionExpired(state, { payload: userId }) {
      if (state.activeUserId === userId) state.hasSessionExpired = true;
    },
    accountUnlocked(state, { payload: userId }) {
      Object.assign(state, { activeUserId: userId, isAddingAccount: false, hasSessionExpired: false });
    },
    deviceLocked(state) {
      state.activeUserId = null;
    },
    // Locks first, so that a person who cancels the sign-in does not return to the previous account.
    accountAdditionStarted(state) {
      Object.assign(state, { activeUserId: null, isAddingAccount: true });
    },
    pinStatusChanged(state, { payload: { userId, pinStatus } }) {
      const account = selectAccount(state, userId);
      if (account) account.pinStatus = pinStatus;
      if (pinStatus === 'blocked' && state.activeUserId === userId) state.activeUserId = null;
    },
    revocationQueued(state, { payload: revocationId }) {
      state.revocationIds.push(revocationId);
    },
    revocationCompleted(state, { payload: revocationId }) {
      state.revocationIds = state.revocationIds.filter((id) => id !== revocationId);
    },
    preferencesChanged(state, { payload }) {
      Object.assign(state.preferences, payload);
    },
    minimumTimeSaved(state, { payload }) {
      state.minimumTimeMs = payload;
    },
    clockOffsetMeasured(state, { payload }) {
      state.clockOffsetMs = payload;
    },
  },
});

export const {
  deviceRestored,
  startStatusChanged,
  accountSignedIn,
  accountUpdated,
  accountSignedOut,
  signedOutDataChanged,
  accountDeleted,
  accountDataDeleted,
  sessionExpired,
  accountUnlocked,
  deviceLocked,
  accountAdditionStarted,
  pinStatusChanged,
  revocationQueued,
  revocationCompleted,
  preferencesChanged,
  minimumTimeSaved,
  clockOffsetMeasured,
} = deviceSlice.actions;
export default deviceSlice.reducer;
