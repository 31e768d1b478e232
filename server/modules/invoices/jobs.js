export const invoiceJobs = [];
