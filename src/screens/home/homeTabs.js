import {
  CHECKLIST_ROLES,
  FINANCE_READ_ROLES,
  KITCHEN_ROLES,
  MEMBER_ROLES,
  MONITORING_ROLES,
} from '@prumo/domain/access';

const HOME_TABS = [
  { name: 'tasks', icon: 'clipboard-check-outline', roles: ['staff'] },
  { name: 'today', icon: 'view-dashboard-outline', roles: MONITORING_ROLES },
  { name: 'labels', icon: 'label-outline', roles: CHECKLIST_ROLES },
  { name: 'inventory', icon: 'package-variant-closed', roles: KITCHEN_ROLES },
  { name: 'finance', icon: 'cash-multiple', roles: FINANCE_READ_ROLES },
  { name: 'more', icon: 'dots-horizontal', roles: MEMBER_ROLES },
];

export function listHomeTabs(role) {
  return HOME_TABS.filter((tab) => tab.roles.includes(role));
}

/** Returns the tab `tabName`, or the role's first tab when the role does not have it. */
export function getActiveTab(role, tabName) {
  const tabs = listHomeTabs(role);
  return tabs.find((tab) => tab.name === tabName) ?? tabs[0];
}
