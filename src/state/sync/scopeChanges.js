const MAX_SYNCED_STORE_COUNT = 12;
const RECENT_STORE_COUNT = 3;

function mapRolesByStoreId(profile) {
  const memberships = profile?.memberships ?? [];
  return new Map(memberships.flatMap(({ storeIds, role }) => storeIds.map((storeId) => [storeId, role])));
}

/** Returns the ids of the stores to sync, or null for all. A large scope syncs only the stores that were used last. */
export function computeStoreFilter(profile, recentStoreIds) {
  const storeIds = [...mapRolesByStoreId(profile).keys()].sort();
  if (storeIds.length <= MAX_SYNCED_STORE_COUNT) return null;

  const usedStoreIds = recentStoreIds.filter((storeId) => storeIds.includes(storeId));
  return usedStoreIds.length > 0 ? usedStoreIds.slice(0, RECENT_STORE_COUNT).sort() : [storeIds[0]];
}

/** Tells whether `nextProfile` lacks a company or a store of `previousProfile`, or has another role there. */
export function isAccessReduced(previousProfile, nextProfile) {
  return (previousProfile?.memberships ?? []).some(({ companyId, role, storeIds }) => {
    const member = nextProfile.memberships.find((membership) => membership.companyId === companyId);
    return member?.role !== role || !storeIds.every((storeId) => member.storeIds.includes(storeId));
  });
}
