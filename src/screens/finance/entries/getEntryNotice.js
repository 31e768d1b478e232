import { getNoticeName } from '@prumo/domain/finance';

const NOTICE_STYLES = {
  cancelled: { color: 'late', variant: 'error', icon: 'file-cancel-outline' },
  differs: { color: 'late', variant: 'warning', icon: 'alert-outline' },
  updated: { color: 'pending', variant: 'info', icon: 'calendar-sync-outline' },
};

/** Returns the `{name, color, variant, icon}` of what happened to the invoice of `entry`, or null. */
export default function getEntryNotice(entry) {
  const name = getNoticeName(entry);
  return name && { name, ...NOTICE_STYLES[name] };
}
