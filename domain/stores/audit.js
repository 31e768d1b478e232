export const AUDIT_SUBJECT_TYPES = [
  'member',
  'store',
  'template',
  'equipment',
  'routine',
  'schedule',
  'run',
  'product',
  'import',
  'company',
];
