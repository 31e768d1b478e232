import { addDays, addMilliseconds, getInstant, getLocalDate, HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import { buildAnswer, finishRun, startUnscheduledRun } from './checklists.js';

// The indexes of the tasks that fail, by store and by how many days ago the audit was.
const FAILED_INDEXES = {
  Centro: { 13: [1, 7, 8, 18, 24, 26], 8: [7, 18, 26], 3: [26] },
  Pinheiros: { 12: [14, 24], 5: [] },
  Manaus: { 11: [6, 16], 4: [6, 10, 24, 33] },
};
const SKIPPED_INDEX = 13;

function buildAuditFields(index, failedIndexes) {
  if (index === SKIPPED_INDEX) return { isSkipped: true, note: 'A loja não tem' };
  return failedIndexes.includes(index) ? { value: false, note: 'Avisei o gerente' } : { value: true };
}

async function submitAudit({ owner, clock, now }, { template, store, daysAgo, failedIndexes }) {
  const date = addDays(getLocalDate(now, store.timezone), -daysAgo);
  const finishedAt = getInstant(date, '14:40', store.timezone);
  const answers = template.tasks.map((task, index) => {
    const answeredAt = addMilliseconds(finishedAt, (index - template.tasks.length) * MINUTE_MS);
    return buildAnswer(task, answeredAt, buildAuditFields(index, failedIndexes));
  });

  clock.setTime(finishedAt);
  const run = await startUnscheduledRun(owner, template, store, date);
  await finishRun(owner, run.id, finishedAt, { answers });
  clock.setTime(addMilliseconds(finishedAt, 3 * HOUR_MS));
  for (const index of failedIndexes) {
    await owner.post(`/alerts/${answers[index].id}/resolve`, { note: 'Corrigido com a equipe no mesmo dia.' });
  }
}

/** Adds the owner's past audits of each demo store under the scored `template`. */
export async function loadDemoAudits(demo, template) {
  for (const store of demo.stores) {
    for (const [daysAgo, failedIndexes] of Object.entries(FAILED_INDEXES[store.name])) {
      await submitAudit(demo, { template, store, daysAgo: Number(daysAgo), failedIndexes });
    }
  }
}
