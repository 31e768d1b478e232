import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planPayableChanges } from '@prumo/domain/invoices';

const FIRST_PAYABLE = { id: 'first', installmentNumber: 1, dueDate: '2026-03-10', amountCents: 450 };
const SECOND_PAYABLE = { id: 'second', installmentNumber: 2, dueDate: '2026-04-10', amountCents: 450 };
const PAID_PAYABLE = { ...FIRST_PAYABLE, paidAt: '2026-03-09' };

/** Plans the changes for an invoice with `installments`, each `[dueDate, amountCents]`. */
function planChanges(installments, payables) {
  const invoice = {
    accessKey: '35260912ABC34501DE35550010000001231123456784',
    issuerName: 'Serra Azul',
    installments: installments.map(([dueDate, amountCents]) => ({ dueDate, amountCents })),
  };
  const { updatedPayables, deletedIds, flaggedIds } = planPayableChanges(invoice, payables);
  return { updatedIds: updatedPayables.map(({ id }) => id), deletedIds, flaggedIds };
}

test('planPayableChanges deletes the payable of an instalment that no longer exists', () => {
  const changes = planChanges([['2026-03-10', 900]], [FIRST_PAYABLE, SECOND_PAYABLE]);

  assert.deepEqual(changes, { updatedIds: ['first'], deletedIds: ['second'], flaggedIds: [] });
});

test('planPayableChanges moves an unpaid instalment beside a paid one that still matches', () => {
  const changes = planChanges(
    [
      ['2026-03-10', 450],
      ['2026-03-25', 450],
    ],
    [PAID_PAYABLE, SECOND_PAYABLE],
  );

  assert.deepEqual(changes, { updatedIds: ['second'], deletedIds: [], flaggedIds: [] });
});

test('planPayableChanges only flags when the total is split anew around a paid amount', () => {
  const changes = planChanges(
    [
      ['2026-03-10', 100],
      ['2026-04-10', 800],
    ],
    [PAID_PAYABLE, SECOND_PAYABLE],
  );

  assert.deepEqual(changes, { updatedIds: [], deletedIds: [], flaggedIds: ['first', 'second'] });
});
