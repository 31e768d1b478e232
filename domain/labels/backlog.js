/**
 * A store's backlog is its open labels that expired more than this many days ago. Devices do not hold it, because it
 * has no bound in a store that never marks containers.
 */
export const BACKLOG_DAY_COUNT = 30;
