import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { attachTemplate, buildUnscheduledRun, listUnansweredTasks } from '@prumo/domain/checklists';
import { createSchedule, createTemplate, NUMBER_TASK, PHOTO_TASK } from '../../../../dev/demo/checklists';
import {
  deleteSchedule,
  deleteTemplate,
  saveSchedule,
  saveTemplate,
} from '../../../../src/state/checklists/planningThunks';
import { finishRun, saveAnswer } from '../../../../src/state/checklists/runThunks';
import { selectRun, selectRunPlan, selectStoreRuns } from '../../../../src/state/checklists/selectors';
import { resolveAlert } from '../../../../src/state/monitoring/alertThunks';
import { storeCapturedPhoto } from '../../../../src/state/photos/files';
import expectDeleted from './expectDeleted';

const SCHEDULE_FIELDS = { assigneeId: null, assigneeRole: 'staff', weekdays: [1], startTime: '06:00', active: true };

async function createData({ owner, company, store, otherStore }) {
  const template = await createTemplate(owner, company.id, {
    tasks: [NUMBER_TASK, PHOTO_TASK],
    allowUnscheduled: true,
  });
  for (const scheduleStore of [store, otherStore]) {
    // One run each to finish, to excuse and to close.
    for (const startTime of ['05:00', '05:30', '06:00']) {
      await createSchedule(owner, template, scheduleStore, { ...SCHEDULE_FIELDS, startTime });
    }
  }
}

async function addTemplate({ dispatch, adapters, store, marker, createId }) {
  const referencePhotoKey = await dispatch(storeCapturedPhoto(await adapters.camera.takePhoto()));
  const tasks = [{ ...NUMBER_TASK, id: createId(), order: 0, referencePhotoKey }];
  const id = await dispatch(saveTemplate(null, { companyId: store.companyId, name: marker, tasks }));
  return { storedSql: 'SELECT FROM templates WHERE id = $1', values: [id] };
}

async function renameTemplate({ dispatch, listRecords, openRecord, marker }) {
  const template = openRecord(listRecords('template'));
  if (!template) return undefined;
  await dispatch(saveTemplate(template, { companyId: template.companyId, name: marker, tasks: template.tasks }));
  return { previousMarker: template.name };
}

async function removeTemplate({ dispatch, listRecords, openRecord }) {
  const template = openRecord(listRecords('template'));
  if (!template) return undefined;
  await dispatch(deleteTemplate(template));
  return expectDeleted('templates', template.id);
}

const listStandaloneSchedules = (listRecords) => listRecords('schedule').filter(({ routineId }) => !routineId);

async function addOrEditSchedule({ dispatch, store, listRecords, openRecord, drawItem, drawChance, drawInteger }) {
  const template = drawItem(listRecords('template'));
  if (!template) return undefined;
  const schedule = drawChance(40) ? openRecord(listStandaloneSchedules(listRecords)) : null;
  const fields = {
    ...SCHEDULE_FIELDS,
    storeId: store.id,
    templateId: template.id,
    dueTime: `${12 + drawInteger(10)}:00`,
  };
  const id = await dispatch(saveSchedule(schedule, fields));
  return { storedSql: 'SELECT FROM schedules WHERE id = $1', values: [id] };
}

async function removeSchedule({ dispatch, listRecords, openRecord }) {
  const schedule = openRecord(listStandaloneSchedules(listRecords));
  if (!schedule) return undefined;
  await dispatch(deleteSchedule(schedule));
  return expectDeleted('schedules', schedule.id);
}

async function answerTask({ dispatch, adapters, createId, drawItem, marker }, run, task) {
  const photoKey =
    task.evidence === 'photo' ? await dispatch(storeCapturedPhoto(await adapters.camera.takePhoto())) : null;
  const answer = {
    id: createId(),
    taskDefId: task.id,
    photoKey,
    value: photoKey ? null : drawItem([4, 9]),
    note: marker,
  };
  await dispatch(saveAnswer(run, answer));
  return { storedSql: 'SELECT FROM answers WHERE note = $1 AND task_def_id = $2', values: [marker, task.id] };
}

function drawOpenRun({ getState, store, drawItem }) {
  return drawItem(selectStoreRuns(getState(), store.id).filter((run) => !run.finishedAt && !run.cancelledAt));
}

function answerRun(context) {
  const run = drawOpenRun(context);
  return run && answerTask(context, run, context.drawItem(run.tasks));
}

export function startUnscheduledRun(context) {
  const { getState, store, createId, drawItem, listRecords } = context;
  const { templates, equipmentList } = selectRunPlan(getState(), store.id);
  const template = drawItem(templates);
  if (!template) return undefined;
  const fields = {
    id: createId(),
    templateId: template.id,
    assigneeId: listRecords('profile')[0].user.id,
    date: '2026-03-02',
  };
  const run = attachTemplate(buildUnscheduledRun(fields, store), template, equipmentList);
  return answerTask(context, run, run.tasks[0]);
}

/** Returns the run with its new answers, or null if a sync has removed it. */
export async function answerRemainingTasks(context, run) {
  for (const task of listUnansweredTasks(run.tasks, run.answers)) await answerTask(context, run, task);
  return selectRun(context.getState(), run.id);
}

async function completeRun(context) {
  const run = drawOpenRun(context);
  if (!run) return undefined;
  await context.dispatch(finishRun((await answerRemainingTasks(context, run)) ?? run));
  return { storedSql: 'SELECT FROM runs WHERE id = $1 AND finished_at IS NOT NULL', values: [run.id] };
}

async function resolveOpenAlert({ dispatch, listRecords, drawItem, marker }) {
  const alert = drawItem(listRecords('alert').filter(({ resolvedAt }) => !resolvedAt));
  if (!alert) return undefined;
  await dispatch(resolveAlert(alert, marker));
  return { storedSql: 'SELECT FROM alerts WHERE resolution_note = $1', values: [marker] };
}

export default {
  createData,
  commands: [
    { type: 'referencePhoto/upload', roles: MANAGER_ROLES, run: addTemplate },
    { type: 'template/save', roles: MANAGER_ROLES, run: renameTemplate },
    { type: 'template/delete', roles: MANAGER_ROLES, run: removeTemplate },
    { type: 'schedule/save', roles: MANAGER_ROLES, run: addOrEditSchedule },
    { type: 'schedule/delete', roles: MANAGER_ROLES, run: removeSchedule },
    { type: 'run/answer', roles: KITCHEN_ROLES, run: answerRun },
    { type: 'run/create', roles: KITCHEN_ROLES, run: startUnscheduledRun },
    { type: 'run/finish', roles: KITCHEN_ROLES, run: completeRun },
    { type: 'alert/resolve', roles: MANAGER_ROLES, run: resolveOpenAlert },
  ],
};
