import { answerReading, launchStaffApp } from '../app/support/checklists';
import { waitForShownTitles } from '../app/support/notifications';
import { createDevice } from '../app/support/device';
import { setUpServer } from '../app/support/server';
import { fillField, pressControl } from '../app/support/ui';

const server = setUpServer();

test('acceptance 4: a reading of 9 for 0 to 5 is saved as out of range and notifies the manager', async () => {
  const { manager, waitForAnswers } = await launchStaffApp(server);
  const managerDevice = await createDevice(server);
  await managerDevice.signIn(manager);

  await pressControl('Abertura');
  await answerReading('9');
  await fillField('What did you do about it?', 'Ajustei o termostato');
  await pressControl('Save answer');

  expect(await waitForAnswers(1)).toMatchObject([{ value: 9, outOfRange: true }]);

  managerDevice.adapters.clock.advanceTime(30_000);

  const [notification] = await waitForShownTitles(managerDevice, ['Reading out of range · Centro']);
  expect(notification.body).toBe('Geladeira 1: 9 °C (Abertura)');
});
