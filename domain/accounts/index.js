export * from './pin.js';
export * from './schemas.js';
