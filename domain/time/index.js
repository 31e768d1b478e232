export * from './calendar.js';
export * from './durations.js';
