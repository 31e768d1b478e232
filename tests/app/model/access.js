// The Access table of the design, written independently of the server's record types.
const COMMON_TYPES = ['profile', 'store'];
const STAFF_TYPES = [
  ...COMMON_TYPES,
  ...['template', 'equipment', 'schedule', 'run', 'excludedRun', 'answer', 'notification'],
  ...['product', 'productOverride', 'inventoryCount', 'countLine'],
  ...['printer', 'label', 'labelBatch', 'wasteEntry'],
  ...['correctiveAction', 'document'],
];
const OWNER_ONLY_TYPES = ['company'];

/** Tells whether a member with `access`, `{userId, role, storeIds}`, may receive the change `{type, record}`. */
export function isChangeAllowed({ type, record }, { userId, role, storeIds }) {
  if (!record || role === 'owner') return true;
  const storeId = type === 'store' ? record.id : record.storeId;
  if (OWNER_ONLY_TYPES.includes(type) || (storeId && !storeIds.includes(storeId))) return false;
  if (role === 'manager') return true;

  const isAssigned = record.assigneeId === userId || record.assigneeRole === role;
  return STAFF_TYPES.includes(type) && (isAssigned || !['run', 'schedule', 'correctiveAction'].includes(type));
}
