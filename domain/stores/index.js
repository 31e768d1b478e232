export * from './audit.js';
export * from './position.js';
export * from './schemas.js';
export * from './timezones.js';
