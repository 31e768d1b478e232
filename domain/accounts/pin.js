import { MINUTE_MS } from '../time/index.js';

export const PIN_LENGTH = 4;
export const MAX_PIN_FAILURE_COUNT = 5;

/** An account with a PIN locks once the app has been in the background for this long. */
export const BACKGROUND_LOCK_DELAY_MS = 15 * MINUTE_MS;
