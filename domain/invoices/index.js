export * from './accessKey.js';
export * from './certificates.js';
export * from './distribution.js';
export * from './listing.js';
export * from './payableChanges.js';
export * from './payables.js';
export * from './review.js';
export * from './schemas.js';
