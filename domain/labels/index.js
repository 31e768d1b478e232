export * from './drafts.js';
export * from './expiry.js';
export * from './layout/layout.js';
export * from './printerModels.js';
export * from './printerSchemas.js';
export * from './printJob.js';
export * from './schemas.js';
