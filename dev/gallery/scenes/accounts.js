import { pressControls, waitForText } from '../../../tests/support/preview.js';

export default [
  { name: 'sign-in', dataset: 'empty', openScreen: (page) => waitForText(page, 'Sign in') },
  { name: 'more', dataset: 'long', login: 'owner', openScreen: (page) => pressControls(page, /^Centro/, 'More') },
];
