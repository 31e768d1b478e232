// Follows corrective actions through the API. The demo data and the tests both use these.
import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate } from '@prumo/domain/time';

export async function listOpenActions(person, store) {
  return (await person.get(`/corrective-actions?store=${store.id}`)).items;
}

export function assignAction(manager, action, assignee, dueDate) {
  return manager.put(`/corrective-actions/${action.id}`, { assigneeId: assignee.user.id, dueDate });
}

export function addActionComment(person, action, note, fields) {
  return person.post(`/corrective-actions/${action.id}/comments`, { id: randomUUID(), note, ...fields });
}

/** Assigns the first store's broken fridge to its cook. The other actions stay unassigned. */
export async function loadDemoActions({ clock, now, manager, stores: [store], staffByStoreId }) {
  clock.setTime(now);
  const staff = staffByStoreId[store.id];
  const action = (await listOpenActions(manager, store)).find(({ title }) => title.startsWith('Geladeira'));
  await assignAction(manager, action, staff, addDays(getLocalDate(now, store.timezone), 2));
  await addActionComment(manager, action, 'O técnico vem depois de amanhã trocar a borracha da porta.');
  await addActionComment(staff, action, 'Combinado. Até lá, deixo os frios na outra geladeira.');
}
