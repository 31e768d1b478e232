export * from './categories.js';
export * from './entries.js';
export * from './repeats.js';
export * from './reports.js';
export * from './schemas.js';
