import { createCompany, createStore } from '../../demo/accounts.js';
import { buildAnswer } from '../../demo/checklists.js';
import { buildScenes, chainSteps, createNewUserStep, goOffline, openHome, openMoreTab } from '../steps.js';

const FINISHED_RUN = /^Temperaturas.*Done/;

const openAlerts = chainSteps(openMoreTab, 'Alerts');
const openHistory = chainSteps(openMoreTab, 'History');
const openComparison = chainSteps(openMoreTab, 'Comparison');
const expandFlaggedRun = chainSteps(openHistory, 'Flags', 'Away from the store', /^Fechamento/);
const pressFirst = (name) => (page) => page.getByRole('button', { name }).first().click();
const openAlertRun = chainSteps(openAlerts, pressFirst(/^Geladeira de carnes/));
const openReadings = chainSteps(openAlertRun, pressFirst('Readings over time'));
const blockPhotos = (page) => page.route('**/media/**', (route) => route.abort());
const stallPhotos = (page) => page.route(/\/thumbnails\?/, () => {});
const removeMap = (page) => page.evaluate(() => Object.assign(window.adapters.map, { PinMap: null }));

/** Answers a task of a run that is already finished. */
async function sendConflictingAnswer(_page, { server, team: { manager, stores } }) {
  const { items: runs } = await manager.get(`/runs?store=${stores[0].id}`);
  const run = await manager.get(
    `/runs/${runs.find(({ name, finishedAt }) => finishedAt && name.startsWith('Temperaturas')).id}`,
  );
  const answer = buildAnswer(run.tasks[1], server.clock.now().toISOString(), { value: 4 });
  await manager.post(`/runs/${run.id}/answers`, { answers: [answer] });
}

function signInWithFullStorage(page, context) {
  return createNewUserStep(async (owner) => {
    const company = await createCompany(owner);
    await createStore(owner, company);
    await context.server.pool.query('UPDATE companies SET is_storage_full = true WHERE id = $1', [company.id]);
  })(page, context);
}

export default [
  ...buildScenes({ dataset: 'empty' }, { 'dashboard-storage-full': [signInWithFullStorage] }),
  ...buildScenes(
    { dataset: ['empty', 'long'], login: 'owner' },
    {
      dashboard: [openHome],
      alerts: [openAlerts],
      history: [openHistory],
      comparison: [openComparison],
      'inspection-report': [openMoreTab, 'Inspection report'],
      'my-tasks': [openHome, 'My tasks'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'dashboard-all-stores': ['All stores'],
      'store-runs': ['All stores', /^Pinheiros.*done/],
      'run-detail': [openAlertRun],
      'run-detail-unanswered': [openHome, /^Temperaturas.*Late/],
      'run-detail-without-map': [removeMap, openAlertRun],
      'answer-map': [openAlertRun, 'Where it was answered'],
      'answer-coordinates': [removeMap, openAlertRun, pressFirst(/Map$/)],
      'photo-viewer': [openAlertRun, /^Open photo/],
      'photo-viewer-failed': [blockPhotos, openAlertRun, /^Open photo/],
      readings: [openReadings],
      'readings-empty': [openMoreTab, 'Equipment', 'Readings of Freezer de sorvetes', '7 days'],
      'alerts-resolved': [openAlerts, 'Resolved'],
      'resolve-alert': [openAlertRun, 'Resolve'],
      'history-expanded': [openHistory, pressFirst(/^Temperaturas/), goOffline],
      'history-period-sheet': [openHistory, '7 days'],
      'history-store-sheet': [openHistory, 'Store'],
      'history-person-sheet': [openHistory, 'Person'],
      'history-status-sheet': [openHistory, 'Status'],
      'history-flag-sheet': [openHistory, 'Flags'],
      'comparison-people': [openComparison, 'By person'],
      'inspection-report-progress': [
        stallPhotos,
        openMoreTab,
        'Inspection report',
        'Include photo thumbnails',
        'Create and share',
      ],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner', isScrolled: true },
    {
      'run-detail-flagged': [expandFlaggedRun, 'See details and map'],
      'history-expanded-end': [expandFlaggedRun],
      'run-detail-conflicting': [sendConflictingAnswer, openHome, FINISHED_RUN],
    },
  ),
];
