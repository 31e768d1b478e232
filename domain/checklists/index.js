export * from './answerSchemas.js';
export * from './answers.js';
export * from './flags.js';
export * from './photos.js';
export * from './planningSchemas.js';
export * from './runs.js';
export * from './starterTemplates.js';
export * from './todayRuns.js';
