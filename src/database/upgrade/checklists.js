import { getLatestAnswers } from '@prumo/domain/checklists';
import { pickRunFields } from '../../state/checklists/runOperations';
import { convertRecordWrite, tagRecords } from './convertRecordWrite';

const OWN_RUNS_KEY = /^\/runs\?.*assignee=me/;

/** Reads `shownLists`, because undoing an unsent answer also undoes the later ones of its run that were uploaded. */
function listUploadedAnswers(shownLists, items) {
  const unsentIds = new Set(items.map(({ recordId }) => recordId));
  // An answer that was acknowledged after the last refresh has only the fields that the device sent.
  return shownLists.listRecords(OWN_RUNS_KEY).flatMap(({ id: runId, storeId, tasks, answers }) =>
    answers
      .filter(({ id }) => !unsentIds.has(id))
      .map((answer) => ({
        runId,
        storeId,
        task: tasks.find(({ id }) => id === answer.taskDefId),
        flags: [],
        ...answer,
      })),
  );
}

function convertLists({ listRecords, listEntries }, { shownLists, items }) {
  const stores = listRecords(/^\/stores$/);
  const assignments = listEntries(/^\/assignments\?/).map(({ listKey, record }) => ({
    ...record.document,
    companyId: stores.find((store) => listKey.endsWith(store.id))?.companyId,
  }));
  const assignedTemplates = assignments.flatMap(({ companyId, templates }) =>
    templates.map((template) => ({ ...template, companyId })),
  );
  const assignedSchedules = assignments.flatMap(({ schedules }) => schedules);
  const excludedRuns = assignments.flatMap(({ excludedRunIds }) => excludedRunIds.map((id) => ({ id })));
  const runs = listRecords(OWN_RUNS_KEY).map(({ answers, previousAnswers, conflictingAnswers, ...run }) => run);
  return {
    records: [
      ...tagRecords('template', [...assignedTemplates, ...listRecords(/^\/templates\?/)]),
      ...tagRecords('schedule', [...assignedSchedules, ...listRecords(/^\/schedules\?store=/)]),
      ...tagRecords('excludedRun', excludedRuns),
      ...tagRecords('run', runs),
      ...tagRecords('answer', listUploadedAnswers(shownLists, items)),
      ...tagRecords('alert', listRecords(/^\/alerts\?.*status=open/)),
    ],
  };
}

function convertRunItem({ groupId: runId, runFields, request, answer, finish, dependsOn }, lists) {
  const shownRun = lists.listRecords(OWN_RUNS_KEY).find(({ id }) => id === runId);
  const { tasks, answers } = shownRun;
  const run = pickRunFields({ ...shownRun, ...runFields, ...request?.body });
  if (request) return { type: 'run/create', payload: { run, tasks } };
  if (finish) {
    const countedAnswerIds = [...getLatestAnswers(answers).values()].map(({ id }) => id);
    return { type: 'run/finish', payload: { run, ...finish, answerIds: dependsOn, countedAnswerIds } };
  }

  const task = tasks.find(({ id }) => id === answer.taskDefId) ?? { id: answer.taskDefId };
  return { type: 'run/answer', payload: { run, tasks, task, answer } };
}

function convertItem(item, lists) {
  const { kind, request, recordId: id, storeId, summary } = item;
  // The operation of a photo's answer uploads the photo.
  if (kind === 'photo') return [];
  if (kind === 'runProgress' || request.path === '/runs') return [convertRunItem(item, lists)];
  if (request.path === `/alerts/${id}/resolve`) {
    return [{ type: 'alert/resolve', payload: { id, storeId, taskTitle: summary.name, note: request.body.note } }];
  }
  const template = { recordType: 'template', collectionPath: '/templates', localFields: { isEditable: true } };
  const schedule = { recordType: 'schedule', collectionPath: '/schedules' };
  return convertRecordWrite(item, template) ?? convertRecordWrite(item, schedule);
}

export default { convertLists, convertItem };
