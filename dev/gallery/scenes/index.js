// A scene is `{name, dataset, login?, isScrolled?, openScreen(page, {server, team})}`. `dataset` is one or several keys
// of LOADERS_BY_DATASET and `login` a key of DEMO_LOGINS. `openScreen` taps its way to the screen on an English 390×844
// device, and `isScrolled` captures the screen's end. The scenes of one area and dataset share a database.
import accounts from './accounts.js';
import capture from './capture.js';
import checklists from './checklists.js';
import containers from './containers.js';
import finance from './finance.js';
import inspection from './inspection.js';
import inventory from './inventory.js';
import labels from './labels.js';
import monitoring from './monitoring.js';
import office from './office.js';
import people from './people.js';
import routines from './routines.js';
import stores from './stores.js';

const SCENES_BY_AREA = {
  accounts,
  people,
  stores,
  office,
  checklists,
  capture,
  monitoring,
  inspection,
  routines,
  labels,
  containers,
  inventory,
  finance,
};

export const SCENES = Object.entries(SCENES_BY_AREA).flatMap(([area, scenes]) =>
  scenes.flatMap((scene) =>
    [scene.dataset].flat().map((dataset) => ({ ...scene, area, dataset, path: `${area}/${scene.name}.${dataset}` })),
  ),
);
