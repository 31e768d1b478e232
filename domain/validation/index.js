export * from './fields.js';
export * from './limits.js';
