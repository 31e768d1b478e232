import { normalizeText, sortByName } from '../../input/index.js';
import { getStoreErrorCode } from '../names.js';

const ALL_STORES_NAMES = ['todas', 'todas as lojas', 'all', 'all stores'];
// A store's name can contain a separator, so the list is split at as few of them as give known names.
const SEPARATOR_PATTERNS = [/\n/, /[\n;]/, /[\n;,]/];

/** Parses a list of store names into `{storeIds}`, or into the error `code` and the `name` that causes it. */
export function parseStoreList(index, text) {
  const nameLists = SEPARATOR_PATTERNS.map((pattern) => text.split(pattern).flatMap((name) => name.trim() || []));
  const isKnown = (name) => index.listStoresByName(name).length > 0;
  const knownNames = nameLists.find((nameList) => nameList.every(isKnown));
  if (!knownNames && ALL_STORES_NAMES.includes(normalizeText(text))) return { storeIds: index.member.storeIds };

  const names = knownNames ?? nameLists.at(-1);
  const error = names
    .map((name) => ({ name, code: getStoreErrorCode(index.listStoresByName(name)) }))
    .find(({ code }) => code);
  return error ?? { storeIds: [...new Set(names.map((name) => index.listStoresByName(name)[0].id))] };
}

/** Lists the names of those of `storeIds` that are among `stores`, alphabetically. */
export function listStoreNames(stores, storeIds) {
  return sortByName(stores.filter((store) => storeIds.includes(store.id))).map((store) => store.name);
}

/** Joins the names of `storeIds` so that `parseStoreList` splits them again, and finds no other of `stores` in them. */
export function formatStoreList(stores, storeIds) {
  const separator = stores.some(({ name }) => /[;,]/.test(name)) ? '\n' : ', ';
  return listStoreNames(stores, storeIds).join(separator);
}
