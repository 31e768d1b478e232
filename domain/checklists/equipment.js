// An equipment list is the store's equipment that is in service, as `{id, version, name, kind, min, max}`.
// It is null for a store that has not registered any equipment.
import { v5 as createNameBasedUuid } from 'uuid';
import { pickFields } from '../collections/index.js';
import { normalizeText, sortByName } from '../input/index.js';

/** The limits, in °C, that the form suggests for each kind. */
export const DEFAULT_EQUIPMENT_LIMITS = {
  fridge: { min: 0, max: 4 },
  freezer: { min: null, max: -18 },
  hot_counter: { min: 60, max: null },
  cold_counter: { min: null, max: 10 },
  fryer: { min: null, max: 180 },
};
export const EQUIPMENT_KINDS = Object.keys(DEFAULT_EQUIPMENT_LIMITS);
export const EQUIPMENT_UNIT = '°C';

// Stored task ids depend on this value. It must never change.
const TASK_ID_NAMESPACE = 'b3a4e0d6-52c1-4f7e-8a19-0c6d2f95e8b4';

export function buildEquipmentList(storeEquipment) {
  if (storeEquipment.length === 0) return null;
  return storeEquipment
    .filter((equipment) => equipment.isInService)
    .map((equipment) => pickFields(equipment, ['id', 'version', 'name', 'kind', 'min', 'max']));
}

export function listEquipmentKinds(tasks) {
  return [...new Set(tasks.flatMap((task) => task.equipmentKind ?? []))];
}

/** Returns the part of `equipmentList` that `tasks` ask about, or null when none of them repeats per equipment. */
export function filterEquipmentList(tasks, equipmentList) {
  const kinds = listEquipmentKinds(tasks);
  return kinds.length > 0 && equipmentList ? equipmentList.filter(({ kind }) => kinds.includes(kind)) : null;
}

function buildEquipmentTask(task, { id, name, min, max }) {
  const hasOwnLimits = task.usesEquipmentLimits && (min !== null || max !== null);
  const isTitleInName = normalizeText(name).includes(normalizeText(task.title));
  return {
    ...task,
    ...(hasOwnLimits && { min, max }),
    id: createNameBasedUuid(`${task.id}/${id}`, TASK_ID_NAMESPACE),
    title: isTitleInName ? name : `${name} · ${task.title}`,
    templateTaskId: task.id,
    equipmentId: id,
    equipmentName: name,
  };
}

/**
 * Replaces each task that has an `equipmentKind` with one task per element of `equipmentList` of that kind.
 * When `equipmentList` is null, or no task would remain, such a task is asked once and can be skipped.
 * Tasks that are already expanded stay as they are.
 */
export function expandTasks(tasks, equipmentList) {
  const isRepeated = (task) => Boolean(task.equipmentKind) && !task.equipmentId;
  if (!tasks.some(isRepeated)) return tasks;

  const repeatTask = (task) =>
    sortByName(equipmentList.filter(({ kind }) => kind === task.equipmentKind)).map((equipment) =>
      buildEquipmentTask(task, equipment),
    );
  const expandedTasks = equipmentList ? tasks.flatMap((task) => (isRepeated(task) ? repeatTask(task) : task)) : [];
  if (expandedTasks.length === 0) return tasks.map((task) => (isRepeated(task) ? { ...task, allowSkip: true } : task));
  return expandedTasks.map((task, order) => ({ ...task, order }));
}

/** Expands the tasks of `run`: with the equipment that it was answered under, or else with `currentEquipmentList`. */
export function attachEquipment(run, currentEquipmentList) {
  // A started run's tasks can be expanded already, and then they no longer name a kind of which the store has none.
  const equipment = run.startedAt ? (run.equipment ?? null) : filterEquipmentList(run.tasks, currentEquipmentList);
  return { ...run, equipment, tasks: expandTasks(run.tasks, equipment) };
}
