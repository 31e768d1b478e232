// A separate entry point, so that a worker thread can read a table without loading Zod and the time zones.
export * from './limits.js';
export * from './table.js';
