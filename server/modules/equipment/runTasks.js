// A run's tasks are those of its template version, repeated for the equipment that it was answered under.
import { buildEquipmentList, expandTasks, filterEquipmentList, MAX_EQUIPMENT_COUNT } from '@prumo/domain/checklists';
import { buildEquipmentListSql, findEquipmentList, listStoreEquipment } from './queries.js';

/**
 * The equipment list of the run `r`, whose template version is `v`. An unanswered run follows its store until it
 * becomes missed, so later changes leave History as it was.
 */
export const RUN_EQUIPMENT_SQL = `
  CASE WHEN v.uses_equipment AND r.started_at IS NULL THEN ${buildEquipmentListSql('r.store_id', 'r.missed_at')}
  ELSE r.equipment END`;

/** Expands the `tasks` of a template version or a run row for `equipmentList`, and keeps that list as `equipment`. */
export function applyEquipmentList(record, equipmentList) {
  const equipment = filterEquipmentList(record.tasks, equipmentList);
  const tasks = expandTasks(record.tasks, equipment);
  return { ...record, equipment, tasks, taskCount: tasks.length };
}

async function resolveEquipmentList(client, run, equipmentVersions) {
  if (equipmentVersions === null) return null;
  if (equipmentVersions) return findEquipmentList(client, run.storeId, equipmentVersions);
  if (run.startedAt) return run.equipment;
  return buildEquipmentList(await listStoreEquipment(client, run.storeId, { limit: MAX_EQUIPMENT_COUNT }));
}

/**
 * Returns `templateVersion` with the `tasks` and `equipment` that the sender of `submission` was asked, and its own
 * tasks as `templateTasks`. A submission that does not name its equipment has the run's.
 */
export async function expandAnsweredVersion(client, run, templateVersion, submission) {
  const templateTasks = templateVersion.tasks;
  const usesEquipment = templateTasks.some((task) => task.equipmentKind);
  const equipmentList = usesEquipment ? await resolveEquipmentList(client, run, submission.equipment) : null;
  return { templateTasks, ...applyEquipmentList(templateVersion, equipmentList) };
}
