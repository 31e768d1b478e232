// The steps of a new company's first day, as taps on an English device.
import { fillFields, pressControls, waitForText } from '../support/preview.js';

export async function signUp(page, { name, email }) {
  await pressControls(page, 'Create account');
  await fillFields(page, { Name: name, 'E-mail': email, Password: 'feijoada-2026' });
  await pressControls(page, 'Create account');
}

export async function confirmEmail(page, code) {
  await pressControls(page, 'Confirm your e-mail');
  await fillFields(page, { Code: code });
  await pressControls(page, 'Confirm');
}

export async function createCompanyWithStore(page, storeName) {
  await pressControls(page, 'Create company');
  await fillFields(page, { 'Company name': 'Grupo Tempero', CNPJ: '11.222.333/0001-81' });
  await pressControls(page, 'Create company');
  await fillFields(page, { 'Store name': storeName });
  await pressControls(page, 'Create store');
  await waitForText(page, '0 runs');
}

/** Creates "Abertura", with a photo task and a reading of 0 to 5 °C, and schedules it daily for the staff. */
export async function scheduleOpeningChecklist(page) {
  await pressControls(page, 'Create the first checklist', 'Add template', 'Blank template');
  await fillFields(page, { Name: 'Abertura' });
  await pressControls(page, 'Add task');
  await fillFields(page, { Title: 'Bancadas' });
  await pressControls(page, 'Photo', 'Done', 'Add task', 'Number');
  await fillFields(page, { Title: 'Geladeira', Minimum: '0', Maximum: '5' });
  await pressControls(page, 'Done', 'Save');
  await waitForText(page, /^2 tasks/);
  await pressControls(page, 'Schedule Abertura', 'Save');
  await waitForText(page, /^2 tasks · scheduled/);
  await pressControls(page, 'Back');
}

export async function inviteStaff(page, email) {
  await pressControls(page, 'More', 'Members', 'Invite member');
  await fillFields(page, { 'E-mail': email });
  await pressControls(page, 'Send invite', 'Done');
  await waitForText(page, 'Not accepted yet');
  await pressControls(page, 'Back');
}

export async function acceptInvite(page, code) {
  await pressControls(page, 'Enter invite code');
  await fillFields(page, { 'Invite code': code });
  await pressControls(page, 'Join team');
}
