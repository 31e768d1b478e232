import { DEFAULT_EQUIPMENT_LIMITS } from '@prumo/domain/checklists';
import { createEquipment } from './checklists.js';

const MEAT_FRIDGE = { name: 'Geladeira de carnes e preparos', kind: 'fridge' };
const PRODUCE_FRIDGE = { name: 'Geladeira de hortifrúti e sucos', kind: 'fridge', max: 5 };
const FISH_FRIDGE = { name: 'Geladeira de pescados', kind: 'fridge', max: 2 };
const FREEZER = { name: 'Freezer', kind: 'freezer' };
const HOT_COUNTER = { name: 'Balcão quente', kind: 'hot_counter' };
const COLD_COUNTER = { name: 'Balcão frio', kind: 'cold_counter' };
const FRYER = { name: 'Fritadeira', kind: 'fryer' };
const BROKEN_FREEZER = { name: 'Freezer de sorvetes', kind: 'freezer', isInService: false };

const EQUIPMENT_BY_STORE_NAME = {
  Centro: [MEAT_FRIDGE, PRODUCE_FRIDGE, FISH_FRIDGE, FREEZER, BROKEN_FREEZER, HOT_COUNTER, COLD_COUNTER, FRYER],
  Pinheiros: [MEAT_FRIDGE, PRODUCE_FRIDGE, FREEZER, FRYER],
  Manaus: [MEAT_FRIDGE, PRODUCE_FRIDGE, FISH_FRIDGE, FREEZER, HOT_COUNTER, FRYER],
};

export function createDemoEquipment(owner, store) {
  return Promise.all(
    EQUIPMENT_BY_STORE_NAME[store.name].map((fields) =>
      createEquipment(owner, store, { ...DEFAULT_EQUIPMENT_LIMITS[fields.kind], ...fields }),
    ),
  );
}
