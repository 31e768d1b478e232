export const AUDIT_SUBJECT_TYPES = ['member', 'store', 'template', 'schedule', 'product', 'company'];
