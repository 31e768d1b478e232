import { lockRow, queryRow, queryRows } from '../../database/rows.js';

export function listSchedules(client, { storeIds, assigneeId = null, afterId = null, limit = null }) {
  return queryRows(
    client,
    `SELECT * FROM schedules
     WHERE store_id = ANY($1) AND deleted_at IS NULL
       AND ($2::uuid IS NULL OR assignee_id = $2) AND ($3::uuid IS NULL OR id > $3)
     ORDER BY id LIMIT $4::integer + 1`,
    [storeIds, assigneeId, afterId, limit],
  );
}

/** Lists those of `storeIds` with a schedule, or an unfinished run from `fromDate` on, for the user or for the role. */
export async function listAssignedStoreIds(client, { storeIds, fromDate, assigneeId, assigneeRole }) {
  const isAssignedSql = 'store_id = ANY($1) AND (assignee_id = $2 OR assignee_role = $3)';
  const rows = await queryRows(
    client,
    `SELECT store_id FROM schedules WHERE ${isAssignedSql} AND deleted_at IS NULL
     UNION SELECT store_id FROM runs WHERE ${isAssignedSql} AND date >= $4 AND finished_at IS NULL`,
    [storeIds, assigneeId, assigneeRole, fromDate],
  );
  return rows.map((row) => row.storeId);
}

/**
 * Serializes the company's writes of routines, schedules and stores. Call it before any of them. A template edit locks
 * its template and then that template's runs, so this locks the templates before any run.
 */
export async function lockPlanning(client, companyId) {
  await lockRow(client, 'companies', companyId);
  await client.query('SELECT FROM templates WHERE company_id = $1 AND deleted_at IS NULL FOR SHARE', [companyId]);
}

export function findNamedTemplate(client, templateId) {
  return queryRow(
    client,
    `SELECT t.*, v.name FROM templates t JOIN template_versions v ON v.template_id = t.id AND v.version = t.version
     WHERE t.id = $1`,
    [templateId],
  );
}

/** Returns another active schedule that gives the runs that the weekly `schedule` would from `date` on, or null. */
export function findIdenticalSchedule(client, schedule, date) {
  const { id, storeId, templateId, assigneeId, assigneeRole, weekdays, startTime, dueTime } = schedule;
  return queryRow(
    client,
    `SELECT * FROM schedules
     WHERE id <> $1 AND store_id = $2 AND template_id = $3 AND (assignee_id = $4 OR assignee_role = $5)
       AND weekdays = $6 AND start_time = $7 AND due_time = $8
       AND active AND deleted_at IS NULL AND (start_date IS NULL OR start_date <= $9)
     LIMIT 1`,
    [id, storeId, templateId, assigneeId, assigneeRole, weekdays, startTime, dueTime, date],
  );
}

export function lockSchedules(client, scheduleIds) {
  return queryRows(client, 'SELECT * FROM schedules WHERE id = ANY($1) FOR NO KEY UPDATE', [scheduleIds]);
}

const EDITABLE_COLUMNS = `template_id, assignee_id, assignee_role, template_history,
  replaced_versions, routine_id, window_id, weekdays, month_day, month_interval, start_date, start_time, due_time,
  active, saved_at, next_run_date, next_run_at, version, deleted_at`;

export async function upsertSchedules(client, schedules) {
  await client.query(
    `INSERT INTO schedules (id, company_id, store_id, ${EDITABLE_COLUMNS})
     SELECT * FROM json_to_recordset($1) AS input (
       id uuid, "companyId" uuid, "storeId" uuid, "templateId" uuid, "assigneeId" uuid, "assigneeRole" text,
       "templateHistory" uuid[], "replacedVersions" jsonb, "routineId" uuid, "windowId" uuid,
       weekdays integer[], "monthDay" integer, "monthInterval" integer, "startDate" date, "startTime" text,
       "dueTime" text, active boolean, "savedAt" timestamptz, "nextRunDate" date, "nextRunAt" timestamptz,
       version integer, "deletedAt" timestamptz)
     ON CONFLICT (id) DO UPDATE SET (${EDITABLE_COLUMNS}) = (${EDITABLE_COLUMNS.replace(/\w+/g, 'excluded.$&')})`,
    [JSON.stringify(schedules)],
  );
}

const DUE_SCHEDULES_SQL = `
  FROM schedules s JOIN stores ON stores.id = s.store_id
  WHERE s.next_run_at <= $1 AND s.active AND s.deleted_at IS NULL AND stores.deleted_at IS NULL`;

export async function listDueCompanyIds(client, now) {
  const rows = await queryRows(client, `SELECT DISTINCT s.company_id ${DUE_SCHEDULES_SQL}`, [now]);
  return rows.map((row) => row.companyId);
}

/** Locks the active schedules whose next day has begun. An edit that holds one creates its runs itself. */
export function lockDueSchedules(client, companyId, now, limit) {
  return queryRows(
    client,
    `SELECT s.* ${DUE_SCHEDULES_SQL} AND s.company_id = $2
     ORDER BY s.next_run_at LIMIT $3 FOR NO KEY UPDATE OF s SKIP LOCKED`,
    [now, companyId, limit],
  );
}

export async function updateNextRuns(client, nextRuns) {
  await client.query(
    `UPDATE schedules SET next_run_date = "nextRunDate", next_run_at = "nextRunAt"
     FROM json_to_recordset($1) AS input (id uuid, "nextRunDate" date, "nextRunAt" timestamptz)
     WHERE schedules.id = input.id`,
    [JSON.stringify(nextRuns)],
  );
}

export function listCurrentRuns(client, storeId, now) {
  return queryRows(
    client,
    `SELECT id, schedule_id, assignee_id, assignee_role, cancelled_at FROM runs
     WHERE store_id = $1 AND missed_at > $2 AND date >= $2::date - 2`,
    [storeId, now],
  );
}
