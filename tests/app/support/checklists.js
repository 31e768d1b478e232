import { screen, waitFor } from '@testing-library/react-native';
import { selectQueueItems } from '../../../src/state/queue/slice';
import { createScheduledChecklist } from '../../support/checklists';
import { launchSignedInApp, pressControl } from './ui';

const KEY_LABELS = { '-': 'Change sign', ',': 'Decimal comma' };

/** Schedules a checklist for the staff member and shows My tasks on their phone. */
export async function launchStaffApp(server, checklistOptions) {
  const checklist = await createScheduledChecklist(server, checklistOptions);
  const phone = await launchSignedInApp(server, checklist.staff, checklist.store);
  await screen.findByText('Abertura');
  await waitFor(() => expect(phone.session.services.pendingFetches.size).toBe(0));

  const getRun = () => checklist.manager.get(`/runs/${checklist.runId}`);
  const waitForAnswers = (answerCount) =>
    waitFor(async () => {
      const { answers } = await getRun();
      expect(answers).toHaveLength(answerCount);
      return answers;
    });
  return { ...checklist, phone, getRun, waitForAnswers };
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

/** Waits until the session's queue items have `expectedStatuses`, and returns them. */
export function waitForQueueStatuses({ reduxStore }, expectedStatuses) {
  return waitFor(() => {
    const items = selectQueueItems(reduxStore.getState());
    expect(items.map((item) => item.status)).toEqual(expectedStatuses);
    return items;
  });
}
