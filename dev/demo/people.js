import { addMilliseconds, HOUR_MS } from '@prumo/domain/time';
import { createCodeMember, reportDevice, signInWithCode } from './accounts.js';

/** Adds two cooks without e-mail, one of whom shares Centro's device, and reports each store's device. */
export async function loadDemoPeople({ owner, manager, stores, staffByStoreId, clock, now }) {
  const [centro, pinheiros, manaus] = stores;
  const { code } = await createCodeMember(manager, [centro]);
  const cook = await signInWithCode(owner.apiUrl, code);

  clock.setTime(addMilliseconds(now, -HOUR_MS));
  const signedOutCook = await createCodeMember(manager, [centro, pinheiros], { name: 'Rita Alves' });
  const formerCook = await createCodeMember(manager, [centro], { name: 'Tiago Ramos' });
  await manager.delete(`/members/${formerCook.id}`);
  const deviceId = await reportDevice(staffByStoreId[centro.id]);
  await reportDevice(cook, { deviceId, unsentCount: 2 });
  await reportDevice(staffByStoreId[pinheiros.id], {
    deviceModel: 'Galaxy A04',
    signedOutUnsent: `${signedOutCook.userId}:1`,
  });
  await reportDevice(staffByStoreId[manaus.id], { deviceModel: 'Redmi 12C' });
  await reportDevice(manager, { deviceModel: 'Galaxy A34' });
  await reportDevice(owner, { deviceModel: 'iPhone 13' });
}
