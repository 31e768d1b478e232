import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import express from 'express';
import { chromium } from 'playwright-core';
import which from 'which';
import { DEMO_PASSWORD } from '../../dev/demo/accounts.js';

const DEV_DIRECTORY = fileURLToPath(new URL('../../dev', import.meta.url));
const DEVICE_VIEWPORT = { width: 390, height: 844 };
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Bundles the preview into dev/dist. */
export async function buildPreview() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the built preview against `apiUrl` and starts Chromium, from CHROMIUM_PATH or PATH. */
export async function startPreviewBrowser({ apiUrl }) {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')) });
  const httpServer = express()
    .use(express.static(`${DEV_DIRECTORY}/dist`))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    /** Opens a device with a fresh install. Options are Playwright's, such as `viewport`, `locale` and `colorScheme`. */
    async openPage({ hasDevPanel = false, ...pageOptions } = {}) {
      const page = await browser.newPage({ viewport: DEVICE_VIEWPORT, locale: 'en-US', ...pageOptions });
      page.on('pageerror', (error) => console.error(error));
      await page.goto(
        `http://127.0.0.1:${httpServer.address().port}/?api=${apiUrl}&panel=${hasDevPanel ? 'on' : 'off'}`,
      );
      return page;
    },
    async stop() {
      await browser.close();
      httpServer.close();
    },
  };
}

/** Locates a control of the top screen or sheet by its exact accessible name, or by a RegExp. */
export function getControl(page, name) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .last();
}

export async function pressControls(page, ...names) {
  for (const name of names) await getControl(page, name).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).last().fill(value);
  }
}

export function waitForText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

export function setOnline(page, isOnline) {
  return page.evaluate((value) => window.adapters.connectivity.setOnline(value), isOnline);
}

/** Signs in through the form, in either language. */
export async function signInOnPage(page, email) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel(/^(Password|Senha)$/).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: /^(Sign in|Entrar)$/ }).click();
}
