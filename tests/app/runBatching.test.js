import { NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { answerPhoto, answerReading, finishOpenRun, launchStaffApp, waitForQueueStatuses } from './support/checklists';
import { setUpServer } from './support/server';
import { pressControl } from './support/ui';

const server = setUpServer();

/** Finishes a run of a photo and a reading offline, then reconnects through `interceptor`. */
async function uploadOfflineRun(interceptor) {
  const app = await launchStaffApp(server, { tasks: [PHOTO_TASK, NUMBER_TASK] });
  const { connectivity, http } = app.phone.adapters;
  connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerPhoto();
  await answerReading('4');
  await finishOpenRun();
  http.setInterceptor(interceptor);
  connectivity.setOnline(true);
  return app;
}

test("a queued run's answers and finish follow its photo in one request", async () => {
  const requestNames = [];
  const { phone } = await uploadOfflineRun((url, init, sendRequest) => {
    if (init.method === 'POST') requestNames.push(url.match(/\/(\w+)(\?|$)/)[1]);
    return sendRequest();
  });
  // Without its timer the photo never counts as slow, however busy the machine is.
  phone.adapters.clock.clearAllTimers();

  await waitForQueueStatuses(phone.session, []);

  expect(requestNames).toEqual(['media', 'finish']);
});

test.each([
  ['is slow', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new TypeError('Network request failed'))],
])("a reading is delivered although its run's photo %s", async (description, respondToPhoto) => {
  const { waitForAnswers } = await uploadOfflineRun((url, init, sendRequest) =>
    url.includes('/media?') ? respondToPhoto() : sendRequest(),
  );

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4 }]);
});
