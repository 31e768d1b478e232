import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { queryRows } from '../../database/rows.js';

const RUN_INPUT_SQL = `json_to_recordset($1) AS input (
  id uuid, "scheduleId" uuid, "storeId" uuid, "templateId" uuid, "assigneeId" uuid, "assigneeRole" text,
  "previousAssignees" text[], date date, timezone text, "startAt" timestamptz, "dueAt" timestamptz,
  "missedAt" timestamptz, "cancelledAt" timestamptz, "excusedAt" timestamptz)`;

/** Inserts the `runs` that do not exist yet, under the template's current version. */
export async function insertRuns(client, runs) {
  if (runs.length === 0) return;
  await client.query(
    `INSERT INTO runs (id, company_id, store_id, schedule_id, template_id, template_version, assignee_id,
       assignee_role, date, timezone, start_at, due_at, missed_at, cancelled_at, excused_at)
     SELECT input.id, t.company_id, "storeId", "scheduleId", t.id, t.version, "assigneeId",
       "assigneeRole", date, timezone, "startAt", "dueAt", "missedAt", "cancelledAt", "excusedAt"
     FROM ${RUN_INPUT_SQL} JOIN templates t ON t.id = "templateId"
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(runs)],
  );
}

/** Stores the locked `runs`. One that gets another template, or is restored, takes the template's current version. */
export async function updateRuns(client, runs) {
  if (runs.length === 0) return;
  await client.query(
    `UPDATE runs SET template_id = t.id,
       template_version = CASE WHEN template_id = t.id AND cancelled_at IS NULL THEN template_version ELSE t.version END,
       assignee_id = "assigneeId", assignee_role = "assigneeRole", previous_assignees = "previousAssignees",
       timezone = input.timezone, start_at = "startAt", due_at = "dueAt", missed_at = "missedAt",
       cancelled_at = "cancelledAt", excused_at = "excusedAt"
     FROM ${RUN_INPUT_SQL} JOIN templates t ON t.id = "templateId"
     WHERE runs.id = input.id`,
    [JSON.stringify(runs)],
  );
}

/** Locks the scheduled, unfinished runs of `storeIds` from `fromDate` on and on `dates`. Each has its `name`. */
export function lockUnfinishedRuns(client, { storeIds, fromDate, dates = [], scheduleIds = null }) {
  return queryRows(
    client,
    `SELECT r.*, (SELECT name FROM template_versions WHERE template_id = r.template_id AND version = r.template_version)
     FROM runs r
     WHERE store_id = ANY($1) AND (date >= $2 OR date = ANY($3)) AND finished_at IS NULL
       AND schedule_id IS NOT NULL AND ($4::uuid[] IS NULL OR schedule_id = ANY($4))
     ORDER BY id FOR NO KEY UPDATE`,
    [storeIds, fromDate, dates, scheduleIds],
  );
}

/** Lists the members who can be assigned runs in `storeId`, as `{userId, role}`. */
export function listAssignableMembers(client, storeId) {
  return queryRows(client, 'SELECT user_id, role FROM member_scopes WHERE store_id = $1 AND role = ANY($2)', [
    storeId,
    CHECKLIST_ROLES,
  ]);
}
