import { buildAnswer } from '../../dev/demo/checklists.js';
import { listOpenActions } from '../../dev/demo/correctiveActions.js';
import { createScheduledChecklist } from './checklists.js';

/** Returns a scheduled checklist whose out-of-range reading, `alert`, has opened `action`. */
export async function createOpenAction(server) {
  const checklist = await createScheduledChecklist(server);
  const { manager, staff, store, runId, template } = checklist;
  async function sendReading(value, fields) {
    const answer = buildAnswer(template.tasks[0], server.clock.now().toISOString(), { value, ...fields });
    await staff.post(`/runs/${runId}/answers`, { answers: [answer] });
    return answer;
  }
  const alert = await sendReading(9);
  const [action] = await listOpenActions(manager, store);
  const path = `/corrective-actions/${action.id}`;
  const closeAction = (fields) => manager.post(`${path}/close`, { note: 'Termostato trocado', ...fields });
  return { ...checklist, action, alert, path, sendReading, closeAction };
}
