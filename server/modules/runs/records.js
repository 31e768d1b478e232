import { CHECKLIST_ROLES, isMonitoringRole } from '@prumo/domain/access';
import { buildIsAssignedSql, buildSchedulesSql } from '../../database/assignmentSql.js';
import { queryRows } from '../../database/rows.js';
import { findAnswers } from './readingQueries.js';

// Counted from the UTC date, this covers today and yesterday in every time zone.
const RECENT_DAY_COUNT = 2;

function buildIsRecentSql(scope) {
  return `r.store_id = ANY(${scope.storeIds}) AND r.date >= ${scope.date} - ${RECENT_DAY_COUNT}`;
}

/** A monitoring role gets the recent runs and those with an open alert. Others get their own recent runs. */
function buildRunIdsSql(scope, member) {
  const recentIdsSql = `SELECT r.id FROM runs r WHERE ${buildIsRecentSql(scope)}`;
  if (!isMonitoringRole(member.role)) return `${recentIdsSql} AND ${buildIsAssignedSql('r', scope)}`;
  return `
    ${recentIdsSql}
    UNION SELECT a.run_id FROM alerts JOIN answers a USING (id)
    WHERE alerts.store_id = ANY(${scope.storeIds}) AND alerts.resolved_at IS NULL`;
}

/**
 * Builds the condition that answer `a` belongs to one of the member's runs. With an array, PostgreSQL reads the answers
 * of each run by index. With IN and many stores, it scans the answers of every company.
 */
export function buildIsSyncedRunAnswerSql(scope, member) {
  return `a.run_id = ANY(ARRAY(${buildRunIdsSql(scope, member)}))`;
}

/** Selects the runs of the member's schedules that belong to someone else, so that the device does not derive them. */
function buildExcludedRunIdsSql(scope, member) {
  return `
    SELECT r.id FROM runs r JOIN (${buildSchedulesSql(scope, member)}) s ON s.id = r.schedule_id
    WHERE ${buildIsRecentSql(scope)} AND NOT ${buildIsAssignedSql('r', scope)}`;
}

const IS_COUNTED_ANSWER_SQL = `
  NOT a.is_conflicting AND NOT EXISTS (
    SELECT FROM answers later
    WHERE later.run_id = a.run_id AND later.task_def_id = a.task_def_id AND NOT later.is_conflicting
      AND (later.answered_at, later.sequence) > (a.answered_at, a.sequence))`;

/** Only monitoring roles get other people's replaced and conflicting answers. */
function buildAnswerIdsSql(scope, member) {
  return `
    SELECT a.id FROM answers a WHERE ${buildIsSyncedRunAnswerSql(scope, member)}
    ${isMonitoringRole(member.role) ? '' : `AND (a.by_user_id = ${scope.userId} OR ${IS_COUNTED_ANSWER_SQL})`}`;
}

/** The device derives a run's status and totals from its instants and its answers, and repeats `tasks` per equipment. */
function loadRuns(client, ids) {
  return queryRows(
    client,
    `SELECT r.*, v.name, v.tasks, v.is_scored,
       (SELECT name FROM users WHERE id = r.assignee_id) AS assignee_name,
       (SELECT name FROM users WHERE id = r.finished_by_user_id) AS finished_by_user_name
     FROM runs r JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
     WHERE r.id = ANY($1)`,
    [ids],
  );
}

export const runRecordTypes = [
  { type: 'run', roles: CHECKLIST_ROLES, buildIdsSql: buildRunIdsSql, loadRecords: loadRuns },
  {
    type: 'excludedRun',
    roles: CHECKLIST_ROLES.filter((role) => !isMonitoringRole(role)),
    buildIdsSql: buildExcludedRunIdsSql,
    loadRecords: (_client, ids) => ids.map((id) => ({ id })),
  },
  { type: 'answer', roles: CHECKLIST_ROLES, buildIdsSql: buildAnswerIdsSql, loadRecords: findAnswers },
];
