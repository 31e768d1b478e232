export * from './codes.js';
export * from './devices.js';
export * from './lifetimes.js';
export * from './pin.js';
export * from './schemas.js';
