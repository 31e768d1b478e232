// Builds templates, schedules and answers through the API. The demo data and the tests both use these.
import { randomUUID } from 'node:crypto';
import { createFileForm } from '../server/apiClient.js';

export const PHOTO_TASK = { title: 'Bancadas higienizadas', evidence: 'photo' };
export const NUMBER_TASK = { title: 'Geladeira 1', evidence: 'number', min: 0, max: 5, unit: '°C' };
export const FRIDGE_TASK = { ...NUMBER_TASK, title: 'Geladeira', equipmentKind: 'fridge' };
export const CHECK_TASK = { title: 'Gás conferido', evidence: 'check' };

export function buildTasks(taskFields) {
  return taskFields.map((fields, order) => ({ id: randomUUID(), order, requireLocation: false, ...fields }));
}

/** Creates a template, by default with one photo task and one reading of 0 to 5 °C. */
export function createTemplate(manager, companyId, { tasks = [PHOTO_TASK, NUMBER_TASK], ...fields } = {}) {
  return manager.post('/templates', {
    id: randomUUID(),
    companyId,
    name: 'Abertura',
    allowUnscheduled: false,
    tasks: buildTasks(tasks),
    ...fields,
  });
}

/** Schedules `template`, by default daily from 08:00 to 10:00 for the role staff. */
export function createSchedule(manager, template, store, fields = {}) {
  return manager.post('/schedules', {
    id: randomUUID(),
    templateId: template.id,
    storeId: store.id,
    assigneeRole: fields.assigneeId ? null : 'staff',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: '08:00',
    dueTime: '10:00',
    active: true,
    ...fields,
  });
}

export const buildWindow = (startTime, dueTime) => ({ id: randomUUID(), startTime, dueTime });

/** Creates a routine of `template`, by default in every store, daily from 08:00 to 10:00, for the role staff. */
export function createRoutine(manager, template, fields = {}) {
  return manager.post('/routines', {
    id: randomUUID(),
    companyId: template.companyId,
    templateId: template.id,
    storeIds: null,
    assigneeRole: 'staff',
    weekdays: fields.monthDay ? [] : [0, 1, 2, 3, 4, 5, 6],
    windows: [buildWindow('08:00', '10:00')],
    ...fields,
  });
}

export function startUnscheduledRun(person, template, store, date) {
  const fields = { templateId: template.id, templateVersion: template.version, storeId: store.id, date };
  return person.post('/runs', { id: randomUUID(), ...fields });
}

/** Registers equipment in `store`, by default a fridge of 0 to 4 °C. */
export function createEquipment(manager, store, fields) {
  const defaults = { name: 'Geladeira 1', kind: 'fridge', min: 0, max: 4 };
  return manager.post('/equipment', { id: randomUUID(), storeId: store.id, ...defaults, ...fields });
}

export async function uploadReferencePhoto(manager, companyId, bytes, id = randomUUID()) {
  const path = `/reference-photos?company=${companyId}&id=${id}`;
  const { photoKey } = await manager.post(path, createFileForm(bytes, 'photo.jpg'));
  return photoKey;
}

export async function uploadPhoto(person, store, bytes, id = randomUUID()) {
  const { photoKey } = await person.post(`/media?store=${store.id}&id=${id}`, createFileForm(bytes, 'photo.jpg'));
  return photoKey;
}

export function buildAnswer(task, answeredAt, fields) {
  return { id: randomUUID(), taskDefId: task.id, value: null, answeredAt, ...fields };
}

export function finishRun(person, runId, finishedAt, fields) {
  return person.post(`/runs/${runId}/finish`, { finishId: randomUUID(), finishedAt, ...fields });
}
