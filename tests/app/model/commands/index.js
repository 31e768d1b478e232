// Each area exports `{commands, createData?}`. `createData(team)` stores, through the API, what its commands start from.
import accounts from './accounts';
import checklists from './checklists';
import equipment from './equipment';
import finance from './finance';
import inspection from './inspection';
import inventory from './inventory';
import labels from './labels';
import products from './products';
import routines from './routines';

export default [accounts, checklists, routines, equipment, inspection, finance, inventory, products, labels];
