export * from './quantities.js';
export * from './schemas.js';
