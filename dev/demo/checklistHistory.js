import { randomUUID } from 'node:crypto';
import {
  buildEquipmentList,
  copyTasks,
  expandTasks,
  isAlertValue,
  isPhotoRequired,
  listScheduledRuns,
  STARTER_TEMPLATES,
} from '@prumo/domain/checklists';
import { countPeriodDays } from '@prumo/domain/monitoring';
import { addMilliseconds, getLocalDate, HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import sharp from 'sharp';
import { drawKitchenPicture } from '../fakes/kitchenPicture.js';
import { DEFAULT_POSITION } from '../fakes/location.js';
import { loadDemoAudits } from './audits.js';
import { INCIDENTS } from './checklistIncidents.js';
import {
  buildAnswer,
  createSchedule,
  createTemplate,
  finishRun,
  uploadPhoto,
  uploadReferencePhoto,
} from './checklists.js';
import { createDemoEquipment } from './equipment.js';
import { loadDemoRoutine } from './routines.js';

// Each is named after its template, unless it has a `templateName`.
const ROUTINES = {
  'Abertura da cozinha': { startTime: '07:00', dueTime: '09:00' },
  'Temperaturas da manhã': { templateName: 'Temperaturas', startTime: '09:00', dueTime: '11:00' },
  'Temperaturas da tarde': { templateName: 'Temperaturas', startTime: '15:00', dueTime: '17:00' },
  'Fechamento da cozinha': { startTime: '22:30', dueTime: '00:30', assigneeId: null },
  'Limpeza semanal': { startTime: '14:00', dueTime: '18:00', assigneeId: null, weekdays: [1] },
};
const GUIDED_TASK_TITLE = 'Fogão e chapa limpos';
const KITCHEN_POSITIONS = {
  Centro: DEFAULT_POSITION,
  Pinheiros: { lat: -23.5668, lng: -46.6932 },
  Manaus: { lat: -3.1303, lng: -60.0234 },
};
const PHOTO_WIDTH_PX = 360;

/** Returns a number from 0 to 1 that looks random and is the same for the same `seed`. */
function computeNoise(seed) {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

function buildRoutineFields(task, store, seed) {
  const min = task.min ?? task.max - 5;
  const max = task.max ?? task.min + 12;
  const reading = Number((min + (max - min) * (0.25 + 0.6 * computeNoise(seed))).toFixed(1));
  const { lat, lng } = KITCHEN_POSITIONS[store.name];
  return {
    value: { photo: null, check: true, number: reading }[task.evidence],
    lat: lat + (computeNoise(seed + 0.1) - 0.5) / 3000,
    lng: lng + (computeNoise(seed + 0.2) - 0.5) / 3000,
    accuracyM: 8 + (seed % 13),
  };
}

function renderKitchenPhoto(seed) {
  return sharp(Buffer.from(drawKitchenPicture(seed)))
    .resize(PHOTO_WIDTH_PX)
    .jpeg()
    .toBuffer();
}

function buildRunAnswers({ tasks, store, staff, incident, endedAt }, runIndex) {
  const entries = tasks
    .slice(0, incident.answerCount)
    .map((task, index) => ({ task, fields: incident.answers?.[index] }));
  if (incident.correction) entries.push({ task: tasks[0], fields: incident.correction });

  return Promise.all(
    entries.map(async ({ task, fields }, index) => {
      const seed = (runIndex + 1) * 100 + index;
      const answeredAt = addMilliseconds(endedAt, (index - entries.length) * MINUTE_MS);
      const hasPhoto = isPhotoRequired(task) || isAlertValue(task, fields?.value);
      const photoKey = hasPhoto
        ? await uploadPhoto(staff, store, await renderKitchenPhoto(incident.photoSeed ?? seed))
        : null;
      return buildAnswer(task, answeredAt, { ...buildRoutineFields(task, store, seed), photoKey, ...fields });
    }),
  );
}

/** Schedules the routines in `store`, and returns a plan for each run that has answers by `demo.now`. */
async function planStoreRuns({ owner, staffByStoreId, startedAt, now }, store, templates) {
  const staff = staffByStoreId[store.id];
  const today = getLocalDate(now, store.timezone);
  const plans = [];
  const equipmentList = buildEquipmentList(await createDemoEquipment(owner, store));
  for (const [name, { templateName = name, ...fields }] of Object.entries(ROUTINES)) {
    const template = templates.find((candidate) => candidate.name === templateName);
    const tasks = expandTasks(template.tasks, equipmentList);
    const schedule = await createSchedule(owner, template, store, { assigneeId: staff.user.id, ...fields });
    for (const run of listScheduledRuns(schedule, store, getLocalDate(startedAt, store.timezone), today)) {
      const daysAgo = countPeriodDays({ from: run.date, to: today }) - 1;
      const incident = INCIDENTS[`${store.name}/${name}/${daysAgo}`] ?? {};
      const delayMs = (15 + 60 * computeNoise(plans.length + KITCHEN_POSITIONS[store.name].lat)) * MINUTE_MS;
      const endedAt = addMilliseconds(incident.isLate ? run.dueAt : run.startAt, delayMs);
      plans.push({ run, tasks, store, staff, incident, endedAt });
    }
  }
  return plans.filter(({ incident, endedAt }) => incident.answerCount !== 0 && endedAt < now);
}

async function submitRun({ clock, owner }, { run, staff, incident, endedAt }, answers) {
  const sentAt = addMilliseconds(endedAt, incident.clockOffsetMs ?? 0);
  const submission = { scheduleId: run.scheduleId, date: run.date, sentAt, answers };
  clock.setTime(endedAt);
  if (incident.answerCount) await staff.post(`/runs/${run.id}/answers`, submission);
  else await finishRun(staff, run.id, endedAt, submission);

  if (incident.resolutionNote) {
    const [taskIndex] = Object.keys(incident.answers);
    clock.setTime(addMilliseconds(endedAt, 2 * HOUR_MS));
    await owner.post(`/alerts/${answers[taskIndex].id}/resolve`, { note: incident.resolutionNote });
  }
}

async function createStarterTemplates({ owner, company }) {
  const guidance = {
    instructions: 'Raspe a chapa ainda morna e lave as grelhas. Fotografe de frente, mostrando todas as bocas.',
    referencePhotoKey: await uploadReferencePhoto(owner, company.id, await renderKitchenPhoto(1)),
  };
  return Promise.all(
    STARTER_TEMPLATES.map((starter) => {
      const tasks = starter.tasks.map((task) => (task.title === GUIDED_TASK_TITLE ? { ...task, ...guidance } : task));
      return createTemplate(owner, company.id, { ...starter, tasks: copyTasks(tasks, randomUUID) });
    }),
  );
}

export async function loadDemoChecklists(demo) {
  const { owner, stores, clock, now } = demo;
  const templates = await createStarterTemplates(demo);
  const plans = (await Promise.all(stores.map((store) => planStoreRuns(demo, store, templates)))).flat();
  for (const [runIndex, plan] of plans.entries()) {
    await submitRun(demo, plan, await buildRunAnswers(plan, runIndex));
  }
  await loadDemoAudits(
    demo,
    templates.find((template) => template.isScored),
  );
  await loadDemoRoutine(demo);

  // The job creates the runs that nobody answered.
  clock.setTime(now);
  await owner.post('/dev/jobs');
}
