export * from './dashboard.js';
export * from './periods.js';
export * from './ranking.js';
export * from './readings.js';
export * from './reportPhotos.js';
export * from './runDetails.js';
export * from './runEntries.js';
export * from './schemas.js';
