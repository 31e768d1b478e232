export * from './expiry.js';
export * from './fileTypes.js';
export * from './schemas.js';
