export * from './counts.js';
export * from './prices.js';
export * from './quantities.js';
export * from './schemas.js';
export * from './shoppingLists.js';
