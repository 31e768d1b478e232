// A step is the name of a control to press, or a function with the parameters of a scene's `openScreen`.
import { fillFields, pressControls, setOnline, signInOnPage } from '../../tests/support/preview.js';
import { signUpUser } from '../demo/accounts.js';

export function chainSteps(...steps) {
  return async (page, context) => {
    for (const step of steps) await (typeof step === 'function' ? step(page, context) : pressControls(page, step));
  };
}

/** Returns one scene with `sharedFields` per entry of `stepsByName`. */
export function buildScenes(sharedFields, stepsByName) {
  return Object.entries(stepsByName).map(([name, steps]) => ({
    ...sharedFields,
    name,
    openScreen: chainSteps(...steps),
  }));
}

export const createFillStep = (valuesByLabel) => (page) => fillFields(page, valuesByLabel);

/** Signs in as a new user, after `prepareUser(apiClient)`, so that the scene changes nothing that others show. */
export function createNewUserStep(prepareUser) {
  return async (page, { server }) => {
    const person = await signUpUser(server.apiUrl);
    await prepareUser?.(person);
    await signInOnPage(page, person.user.email);
  };
}

/** A confirmation, a toast or a field error keeps the language that it opened in, and Portuguese is the longer one. */
export const switchToPortuguese = (page) => page.evaluate(() => window.setLanguage('pt-BR'));

export const goOffline = (page) => setOnline(page, false);

export async function restartApp(page) {
  await page.evaluate(() => window.waitForStorage());
  await page.reload();
  await page.waitForFunction(() => window.setLanguage);
}

/** Takes an owner or a manager past the store picker, which a company with one store does not show. */
export async function openHome(page, { team }) {
  if (team.stores.length > 1) await pressControls(page, /^Centro/);
}

export const openMoreTab = chainSteps(openHome, 'More');
