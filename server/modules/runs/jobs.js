export const runJobs = [];
