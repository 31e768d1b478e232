export const AUDIT_SUBJECT_TYPES = ['member', 'store', 'template', 'routine', 'schedule', 'run', 'product', 'company'];
