export * from './changes.js';
export * from './overrides.js';
export * from './productForm.js';
export * from './schemas.js';
export * from './shelfLife.js';
