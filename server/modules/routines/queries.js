import { queryRows } from '../../database/rows.js';

/** Builds the condition that a member with `role` and `storeIds`, both SQL, can see a routine. */
export function buildIsVisibleSql({ companyId, role, storeIds }) {
  return `company_id = ${companyId} AND deleted_at IS NULL
    AND (${role} = 'owner' OR store_ids IS NULL OR store_ids && ${storeIds})`;
}

export function listRoutines(client, member, { afterId = null, limit = null } = {}) {
  return queryRows(
    client,
    `SELECT * FROM routines
     WHERE ${buildIsVisibleSql({ companyId: '$1', role: '$2', storeIds: '$3' })} AND ($4::uuid IS NULL OR id > $4)
     ORDER BY id LIMIT $5::integer + 1`,
    [member.companyId, member.role, member.storeIds, afterId, limit],
  );
}

/** Lists the routine's schedules, deleted ones included, and those of `storeIds` that it can adopt or duplicate. */
export function listRelatedSchedules(client, routine, storeIds) {
  return queryRows(
    client,
    `SELECT * FROM schedules
     WHERE routine_id = $1 OR ((template_id = $2 OR id = ANY($3)) AND store_id = ANY($4) AND deleted_at IS NULL)
     ORDER BY id`,
    [routine.id, routine.templateId, routine.windows.map((window) => window.id), storeIds],
  );
}

/** Lists the ids of the routine's stores that are not deleted. */
export async function listRoutineStoreIds(client, { companyId, storeIds }) {
  const stores = await queryRows(
    client,
    'SELECT id FROM stores WHERE company_id = $1 AND deleted_at IS NULL AND ($2::uuid[] IS NULL OR id = ANY($2))',
    [companyId, storeIds],
  );
  return stores.map((store) => store.id);
}

export async function removeRoutineStore(client, store) {
  await client.query(
    'UPDATE routines SET store_ids = array_remove(store_ids, $2) WHERE company_id = $1 AND $2 = ANY(store_ids)',
    [store.companyId, store.id],
  );
}
