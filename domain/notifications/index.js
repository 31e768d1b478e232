export * from './groups.js';
export * from './inbox.js';
export * from './pushPlan.js';
export * from './reminders.js';
export * from './schemas.js';
export * from './types.js';
