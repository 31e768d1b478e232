export * from './numbers.js';
export * from './search.js';
