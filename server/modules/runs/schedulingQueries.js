import { queryRows } from '../../database/rows.js';

const RUN_INPUT_SQL = `json_to_recordset($1) AS input (
  id uuid, "scheduleId" uuid, "storeId" uuid, "templateId" uuid, "templateVersion" integer, "assigneeId" uuid,
  "assigneeRole" text, date date, "startAt" timestamptz, "dueAt" timestamptz, "missedAt" timestamptz,
  "cancelledAt" timestamptz)`;

/** Inserts the `runs` that do not exist yet, under the template's current version unless they name one. */
export async function insertRuns(client, runs) {
  await client.query(
    `INSERT INTO runs (id, company_id, store_id, schedule_id, template_id, template_version, assignee_id,
       assignee_role, date, start_at, due_at, missed_at, cancelled_at)
     SELECT input.id, t.company_id, "storeId", "scheduleId", t.id, coalesce("templateVersion", t.version), "assigneeId",
       "assigneeRole", date, "startAt", "dueAt", "missedAt", "cancelledAt"
     FROM ${RUN_INPUT_SQL} JOIN templates t ON t.id = "templateId"
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(runs)],
  );
}

export async function replaceRuns(client, runs) {
  await client.query(
    `UPDATE runs SET template_id = t.id, template_version = t.version, assignee_id = "assigneeId",
       assignee_role = "assigneeRole", start_at = "startAt", due_at = "dueAt", missed_at = "missedAt",
       cancelled_at = "cancelledAt"
     FROM ${RUN_INPUT_SQL} JOIN templates t ON t.id = "templateId"
     WHERE runs.id = input.id`,
    [JSON.stringify(runs)],
  );
}

/** Locks the schedule's runs from `fromDate` on that are unanswered and not yet late, and returns their dates. */
export async function lockOpenRunDates(client, schedule, fromDate, now) {
  const runs = await queryRows(
    client,
    `SELECT date FROM runs
     WHERE store_id = $1 AND schedule_id = $2 AND date >= $3 AND started_at IS NULL
       AND (due_at >= $4 OR cancelled_at IS NOT NULL)
     FOR NO KEY UPDATE`,
    [schedule.storeId, schedule.id, fromDate, now],
  );
  return runs.map((run) => run.date);
}

/** Locks the active schedules whose next day has begun, and returns each with its store's calendar fields. */
export function lockDueSchedules(client, now, scheduleId) {
  return queryRows(
    client,
    `SELECT s.*, stores.timezone, stores.closed_dates
     FROM schedules s JOIN stores ON stores.id = s.store_id
     WHERE s.next_run_at <= $1 AND ($2::uuid IS NULL OR s.id = $2)
       AND s.active AND s.deleted_at IS NULL AND stores.deleted_at IS NULL
     ORDER BY s.id FOR NO KEY UPDATE OF s`,
    [now, scheduleId],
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
