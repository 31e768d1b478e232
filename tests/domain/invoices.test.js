import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyBatchResponse,
  applyRecoveryResponse,
  getInvoiceNumber,
  hasValidCheckDigit,
  listPayableInstallments,
} from '@prumo/domain/invoices';

const ALPHANUMERIC_ACCESS_KEY = '35260912ABC34501DE35550010000001231123456784';
const cursor = { lastNsu: 10, missingRanges: [] };

test('hasValidCheckDigit accepts an access key with an alphanumeric CNPJ', () => {
  assert.equal(hasValidCheckDigit(ALPHANUMERIC_ACCESS_KEY), true);
});

test('hasValidCheckDigit rejects another last digit', () => {
  assert.equal(hasValidCheckDigit('35260912ABC34501DE35550010000001231123456785'), false);
});

test('getInvoiceNumber reads the number from the access key', () => {
  assert.equal(getInvoiceNumber(ALPHANUMERIC_ACCESS_KEY), 123);
});

test('listPayableInstallments gives the default due date only to an instalment without one', () => {
  const installments = [
    { dueDate: '2026-03-10', amountCents: 100 },
    { dueDate: null, amountCents: 200 },
  ];

  assert.deepEqual(listPayableInstallments({ installments, totalCents: 300 }, '2026-04-01'), [
    { dueDate: '2026-03-10', amountCents: 100 },
    { dueDate: '2026-04-01', amountCents: 200 },
  ]);
});

test('listPayableInstallments returns the total when every instalment is zero', () => {
  const invoice = { installments: [{ dueDate: '2026-03-10', amountCents: 0 }], totalCents: 300 };

  assert.deepEqual(listPayableInstallments(invoice), [{ dueDate: null, amountCents: 300 }]);
});

test('applyBatchResponse never moves the cursor back', () => {
  assert.deepEqual(applyBatchResponse(cursor, { statusCode: 137, lastNsu: 0, maxNsu: 0 }).cursor, cursor);
});

test('applyBatchResponse ignores the NSU of a rejection', () => {
  assert.deepEqual(applyBatchResponse(cursor, { statusCode: 589, lastNsu: 99, maxNsu: 99 }), {
    cursor,
    problem: 'rejected',
    hasMore: false,
  });
});

test('applyBatchResponse stops when a response does not advance the cursor', () => {
  assert.equal(applyBatchResponse(cursor, { statusCode: 138, lastNsu: 10, maxNsu: 99 }).hasMore, false);
});

test('applyBatchResponse records the NSUs that another consumer received', () => {
  assert.deepEqual(applyBatchResponse(cursor, { statusCode: 656, lastNsu: 14, maxNsu: 0 }).cursor, {
    lastNsu: 14,
    missingRanges: [{ firstNsu: 11, lastNsu: 14 }],
  });
});

test('applyRecoveryResponse keeps the NSU missing when the request is blocked', () => {
  const result = applyRecoveryResponse(
    { lastNsu: 4, missingRanges: [{ firstNsu: 3, lastNsu: 4 }] },
    { statusCode: 656 },
  );

  assert.deepEqual(result.cursor.missingRanges, [{ firstNsu: 3, lastNsu: 4 }]);
});

test('applyRecoveryResponse removes an NSU whose invoice was cancelled', () => {
  const result = applyRecoveryResponse(
    { lastNsu: 4, missingRanges: [{ firstNsu: 3, lastNsu: 4 }] },
    { statusCode: 653 },
  );

  assert.deepEqual(result.cursor.missingRanges, [{ firstNsu: 3, lastNsu: 3 }]);
});

test('applyRecoveryResponse drops every missing NSU once the newest is too old', () => {
  const missingRanges = [
    { firstNsu: 1, lastNsu: 50_000 },
    { firstNsu: 55_000, lastNsu: 60_000 },
  ];

  const { cursor } = applyRecoveryResponse({ lastNsu: 60_000, missingRanges }, { statusCode: 632 });

  assert.deepEqual(cursor, { lastNsu: 60_000, missingRanges: [] });
});
