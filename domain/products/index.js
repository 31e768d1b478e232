export * from './schemas.js';
export * from './shelfLife.js';
