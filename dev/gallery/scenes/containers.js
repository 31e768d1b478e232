import { SAMPLE_LABEL_ID } from '@prumo/domain/labels';
import { waitForText } from '../../../tests/support/preview.js';
import { createLabel } from '../../demo/labels.js';
import { buildScenes, createFillStep, goOffline, openHome, openMoreTab, switchToPortuguese } from '../steps.js';

const OPEN_EXPIRED = ['Labels', /^Expired/];
const OPEN_UNLABELLED_WASTE = ['More', 'Discards without a label'];
const OPEN_SEARCH = [openMoreTab, 'Search labels'];

const denyCamera = (page) => page.evaluate(() => window.adapters.camera.setPermission('denied'));

async function showQrCode(page, text) {
  await waitForText(page, /^Point the camera/);
  await page.evaluate((code) => window.adapters.camera.showQrCode(code), text);
}

/** Lists the steps that scan the first container of the newest label in Centro that matches `predicate`. */
function listScanSteps(predicate) {
  async function scanLabel(page, { team: { owner, stores } }) {
    const { items } = await owner.get(`/labels?store=${stores[0].id}`);
    await showQrCode(page, `${items.find(predicate).id}/1`);
  }
  return ['Labels', 'Scan', scanLabel];
}
const SCAN_FROZEN = listScanSteps((label) => label.isOpen && label.storageMethod === 'frozen');

function addBacklogLabel(_page, { team: { owner, stores } }) {
  const dates = { preparedAt: '2026-01-05T13:00:00Z', expiresAt: '2026-01-08T13:00:00Z' };
  return createLabel(owner, stores[0], { ...dates, copyCount: 12 });
}
const OPEN_BACKLOG = [addBacklogLabel, openHome, ...OPEN_EXPIRED, /expired over 30 days ago$/];

export default [
  ...buildScenes(
    { dataset: 'long', login: 'manager' },
    {
      'backlog-banner': [...OPEN_BACKLOG, 'Back'],
      backlog: OPEN_BACKLOG,
      'backlog-clearing': [...OPEN_BACKLOG, switchToPortuguese, 'Encerrar todas'],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'staff' },
    {
      'scan-not-found': ['Labels', 'Scan', (page) => showQrCode(page, SAMPLE_LABEL_ID)],
      'scanner-denied': ['Labels', denyCamera, 'Scan'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'staff' },
    {
      scanner: ['Labels', 'Scan'],
      'scan-open': SCAN_FROZEN,
      'scan-used': listScanSteps((label) => label.usedCount > 0),
      thaw: [...SCAN_FROZEN, 'Thaw'],
      portion: [...SCAN_FROZEN, 'Portion'],
      detail: ['Labels', /^Expiring/, /^Molho de tomate/],
      'detail-marked': ['Labels', goOffline, /^Expiring/, /^Molho de tomate/, '#1', '#2', 'Mark used', '#1'],
      'detail-expired': [...OPEN_EXPIRED, /^Vinagrete/],
      discard: [...OPEN_EXPIRED, /^Vinagrete/, 'Discard'],
      'expired-checked': [...OPEN_EXPIRED, /^Select Vinagrete/],
      'waste-form': [...OPEN_UNLABELLED_WASTE, 'Record a discard'],
    },
  ),
  ...buildScenes({ dataset: ['empty', 'long'], login: 'staff' }, { 'unlabelled-waste': OPEN_UNLABELLED_WASTE }),
  ...buildScenes({ dataset: ['empty', 'long'], login: 'owner' }, { 'waste-report': [openMoreTab, 'Waste report'] }),
  ...buildScenes(
    { dataset: 'long', login: 'owner', isScrolled: true },
    { 'waste-report-end': [openMoreTab, 'Waste report'] },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      search: OPEN_SEARCH,
      'search-results': [
        ...OPEN_SEARCH,
        createFillStep({ 'Product, brand or lot': 'L0412' }),
        (page) => waitForText(page, /containers still open$/),
      ],
    },
  ),
];
