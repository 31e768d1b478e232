export const SESSION_IDLE_DAY_COUNT = 90;

/** A deleted company can be restored for this many days. */
export const COMPANY_RESTORE_DAY_COUNT = 7;
