import { sortByName } from '../../input/index.js';
import { canManageMember, listGrantableRoles } from '../../members/index.js';
import { formatStoreList } from './storeLists.js';

const EXAMPLE_NAMES = {
  'pt-BR': { staff: 'Cozinheira Exemplo', manager: 'Gerente Exemplo' },
  en: { staff: 'Example Cook', manager: 'Example Manager' },
};

function listExampleMembers(actor, locale) {
  const names = EXAMPLE_NAMES[locale];
  return [
    { name: names.staff, role: 'staff', storeIds: actor.storeIds.slice(0, 1) },
    { name: names.manager, email: 'manager@example.com', role: 'manager', storeIds: actor.storeIds.slice(0, 2) },
  ].filter(({ role }) => listGrantableRoles(actor).includes(role));
}

/** Lists the other members whom `member` manages, or example members when there are none. */
export function listExportedMembers({ member: actor, members }, locale) {
  const managedMembers = members.filter((member) => member.id !== actor.id && canManageMember(actor, member));
  return managedMembers.length > 0 ? sortByName(managedMembers) : listExampleMembers(actor, locale);
}

export function buildMemberRow(stores, { name, email, role, storeIds }) {
  return { name, email, role, storeNames: role === 'owner' ? null : formatStoreList(stores, storeIds) };
}
