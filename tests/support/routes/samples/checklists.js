import { randomUUID } from 'node:crypto';
import { buildWindow, FRIDGE_TASK } from '../../../../dev/demo/checklists.js';
import { JPEG } from '../../photos.js';
import { TEST_START_TIME } from '../../team.js';
import { FIRST_PAGE } from '../requests.js';

const TODAY = '2026-03-02';
const PERIOD = { from: '2026-03-01', to: TODAY };

function buildPlanningSamples({ ids, newIds, edit }) {
  const taskOptions = { requireLocation: true, requirePhoto: false, allowSkip: false };
  const guidance = { section: 'Frios', instructions: 'Meça no centro.', referencePhotoKey: ids.referencePhoto };
  const task = { id: randomUUID(), order: 0, ...FRIDGE_TASK, ...taskOptions, ...guidance };
  const template = { name: 'Fechamento', allowUnscheduled: true, isScored: true, tasks: [task] };
  const schedule = { templateId: ids.template, weekdays: [1], startTime: '09:00', dueTime: '11:00', active: true };
  const assignee = { assigneeId: ids.staffUser, assigneeRole: null };
  return {
    'GET /templates': { query: { company: ids.company, ...FIRST_PAGE } },
    'POST /templates': { body: { id: newIds.template, companyId: ids.company, ...template } },
    'PUT /templates/:id': { params: { id: ids.template }, body: { ...template, ...edit } },
    'DELETE /templates/:id': { params: { id: ids.pausedTemplate }, body: edit },
    'POST /reference-photos': { query: { company: ids.company, id: newIds.referencePhoto }, file: JPEG },
    'GET /reference-photos/:id': { params: { id: ids.referencePhoto } },
    'GET /schedules': { query: { store: ids.store, assigneeId: ids.staffUser, ...FIRST_PAGE } },
    'POST /schedules': { body: { id: newIds.schedule, storeId: ids.store, ...schedule, ...assignee } },
    'PUT /schedules/:id': { params: { id: ids.schedule }, body: { ...schedule, ...assignee, ...edit } },
    'DELETE /schedules/:id': { params: { id: ids.schedule }, body: edit },
    'GET /assignments': { query: { store: ids.store } },
  };
}

function buildRoutineSamples({ ids, edit }) {
  const routine = {
    templateId: ids.template,
    storeIds: [ids.store],
    assigneeRole: 'staff',
    windows: [buildWindow('16:00', '17:00')],
    startDate: TODAY,
    active: true,
    allowStoreTimes: true,
    adoptSchedules: true,
  };
  const weeklyRoutine = { ...routine, weekdays: [1], assigneeId: ids.staffUser };
  const monthlyRoutine = { ...routine, monthDay: 2, monthInterval: 3, storeIds: null };
  const identity = { id: randomUUID(), companyId: ids.company };
  return {
    'GET /routines': { query: { company: ids.company, ...FIRST_PAGE } },
    'POST /routines': { body: { ...identity, ...weeklyRoutine } },
    'POST /routines (every store)': { body: { ...identity, ...monthlyRoutine } },
    'PUT /routines/:id': { params: { id: ids.routine }, body: { ...weeklyRoutine, ...edit } },
    'DELETE /routines/:id': { params: { id: ids.routine }, body: edit },
  };
}

function buildRunActionSamples({ ids }) {
  const action = { writeId: randomUUID(), actedAt: TEST_START_TIME };
  const buildSample = (fields) => ({ params: { id: ids.run }, body: { ...action, ...fields } });
  return {
    'POST /runs/:id/excuse': buildSample({ reason: 'Falta de energia' }),
    'POST /runs/:id/extend': buildSample({ dueAt: '2026-03-02T15:00:00.000Z' }),
    'POST /runs/:id/reassign': buildSample({ assigneeId: ids.managerUser }),
    'POST /runs/:id/close': buildSample(),
    'POST /runs/:id/cancel': { params: { id: ids.unscheduledRun }, body: action },
  };
}

function buildEquipmentSamples({ ids, newIds, edit }) {
  const fields = { name: 'Freezer de carnes', min: -30, max: -18, isInService: true };
  return {
    'GET /equipment': { query: { store: ids.store, ...FIRST_PAGE } },
    'POST /equipment': { body: { id: newIds.equipment, storeId: ids.store, kind: 'freezer', ...fields } },
    'PUT /equipment/:id': { params: { id: ids.equipment }, body: { ...fields, ...edit } },
    'DELETE /equipment/:id': { params: { id: ids.equipment }, body: edit },
  };
}

function buildRunSamples({ ids, newIds }) {
  const position = { lat: -23.55, lng: -46.63, accuracyM: 12, isMocked: false };
  const evidence = { value: 8, isSkipped: false, photoKey: ids.photo, note: 'Porta aberta', ...position };
  const template = { templateId: ids.template, templateVersion: 1 };
  const submission = {
    answers: [{ id: newIds.answer, taskDefId: ids.task, answeredAt: TEST_START_TIME, ...evidence }],
    scheduleId: ids.schedule,
    date: TODAY,
    sentAt: TEST_START_TIME,
    ...template,
  };
  const filters = {
    date: TODAY,
    ...PERIOD,
    userId: ids.staffUser,
    status: 'pending',
    flag: 'alert',
    search: 'abertura',
    exclude: 'upcoming',
  };
  return {
    'GET /runs': { query: { store: ids.store, date: TODAY, include: 'answers', ...FIRST_PAGE } },
    'GET /runs (history)': { query: { store: ids.store, ...filters } },
    'GET /runs (own)': { query: { store: ids.store, assignee: 'me' } },
    'POST /runs': { body: { id: newIds.run, storeId: ids.store, date: TODAY, ...template } },
    'GET /runs/:id': { params: { id: ids.run } },
    'POST /runs/:id/answers': { params: { id: ids.run }, body: submission },
    'POST /runs/:id/answers (run not created yet)': {
      params: { id: ids.nextRun },
      body: { ...submission, date: '2026-03-03' },
    },
    'POST /runs/:id/finish': {
      params: { id: ids.run },
      body: { finishId: randomUUID(), finishedAt: TEST_START_TIME, ...submission },
    },
    'POST /media': { query: { store: ids.store, id: newIds.photo }, file: JPEG },
    'GET /media/:id': { params: { id: ids.photo } },
    'GET /media/:id/thumbnail': { params: { id: ids.photo } },
  };
}

function buildMonitoringSamples({ ids }) {
  return {
    'GET /dashboard': { query: { store: ids.store } },
    'GET /comparison': { query: { store: ids.store, days: 30 } },
    'GET /alerts': { query: { store: ids.store, status: 'open', ...FIRST_PAGE } },
    'POST /alerts/:id/resolve': {
      params: { id: ids.answer },
      body: { note: 'Porta fechada', resolvedAt: TEST_START_TIME },
    },
    'GET /readings': { query: { store: ids.store, template: ids.template, task: ids.task, ...PERIOD, ...FIRST_PAGE } },
    'GET /readings (equipment)': { query: { store: ids.store, equipment: ids.equipment, ...PERIOD } },
    'GET /scores': { query: { store: ids.store, template: ids.template, ...PERIOD, ...FIRST_PAGE } },
    'GET /notifications': { query: FIRST_PAGE },
    'POST /notifications/read': { body: { ids: [ids.notification] } },
    'GET /run-templates': { query: { store: ids.store, ...FIRST_PAGE } },
    'GET /thumbnails': { query: { store: ids.store, photoKeys: ids.photo } },
  };
}

export function buildChecklistSamples(context) {
  return {
    ...buildPlanningSamples(context),
    ...buildEquipmentSamples(context),
    ...buildRoutineSamples(context),
    ...buildRunSamples(context),
    ...buildRunActionSamples(context),
    ...buildMonitoringSamples(context),
  };
}
