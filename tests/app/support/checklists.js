import { screen, waitFor } from '@testing-library/react-native';
import { createScheduledChecklist } from '../../support/checklists';
import { launchSignedInApp, pressControl } from './ui';

const KEY_LABELS = { '-': 'Change sign', ',': 'Decimal comma' };

/** Waits until the server has `answerCount` answers that count in the run `runId`, and returns them. */
export function waitForRunAnswers({ manager, runId }, answerCount) {
  return waitFor(async () => {
    const { answers } = await manager.get(`/runs/${runId}`);
    expect(answers).toHaveLength(answerCount);
    return answers;
  });
}

/** Schedules a checklist for the staff member and shows My tasks on their device. */
export async function launchStaffApp(server, checklistOptions) {
  const checklist = await createScheduledChecklist(server, checklistOptions);
  const device = await launchSignedInApp(server, checklist.staff, checklist.store);
  await screen.findByText('Abertura');

  const getRun = () => checklist.manager.get(`/runs/${checklist.runId}`);
  const waitForAnswers = (answerCount) => waitForRunAnswers(checklist, answerCount);
  return { ...checklist, device, getRun, waitForAnswers };
}

export async function typeReading(text) {
  for (const key of text) await pressControl(KEY_LABELS[key] ?? key);
}

export async function answerReading(text) {
  await typeReading(text);
  await pressControl('Confirm');
}

export async function answerPhoto() {
  await pressControl('Take photo');
  await pressControl('Confirm');
}

export async function finishOpenRun() {
  await pressControl('Finish');
  await pressControl('Finish now');
  await screen.findByText(/^Finished at \d\d:\d\d$/);
}
