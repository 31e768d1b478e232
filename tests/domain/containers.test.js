import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addOutcome,
  computePrintedCount,
  createRelabelDraft,
  listOpenCopyNumbers,
  listRelabelHandlings,
  parseLabelQrCode,
  resolveDraft,
  splitPrintJob,
  undoOutcome,
} from '@prumo/domain/labels';
import { parseLabelQuantity } from '@prumo/domain/waste';
import { LABEL } from '../support/labels.js';

const NOW = '2026-03-03T13:00:00.000Z';
const OPEN_LABEL = { ...LABEL, copyCount: 3, printedCount: 0, storageMethod: 'chilled', outcomes: [] };
const USED_OUTCOME = { id: 'first', outcome: 'used', copyNumber: 2 };
const PRODUCT = { storageShelfLives: { frozen: 43_200, thawing: 2880 }, defaultStorageMethod: 'frozen' };

for (const [text, expectedCode] of [
  [LABEL.id.toUpperCase(), { labelId: LABEL.id, copyNumber: null }],
  [`${LABEL.id}/12`, { labelId: LABEL.id, copyNumber: 12 }],
  [`${LABEL.id}/0`, null],
  ['https://example.com/menu', null],
]) {
  test(`the QR code ${text} is ${JSON.stringify(expectedCode)}`, () =>
    assert.deepEqual(parseLabelQrCode(text), expectedCode));
}

test('an outcome closes only its own copy', () => {
  assert.deepEqual(listOpenCopyNumbers(addOutcome(OPEN_LABEL, USED_OUTCOME)), [1, 3]);
});

test('an undone outcome does not close its copy when it is applied again', () => {
  const label = undoOutcome(addOutcome(OPEN_LABEL, USED_OUTCOME), 'first', NOW);

  assert.deepEqual(listOpenCopyNumbers(addOutcome(label, USED_OUTCOME)), [1, 2, 3]);
});

for (const [fields, expectedHandlings] of [
  [{ storageMethod: 'chilled' }, ['frozen', 'portioned']],
  [{ storageMethod: 'frozen' }, ['thawed', 'portioned']],
  [{ storageMethod: 'thawing' }, ['portioned']],
  [{ expiresAt: NOW }, []],
]) {
  test(`a container with ${JSON.stringify(fields)} can be relabelled as [${expectedHandlings}]`, () => {
    assert.deepEqual(listRelabelHandlings({ ...OPEN_LABEL, ...fields }, NOW), expectedHandlings);
  });
}

for (const [handling, fields, expectedExpiresAt] of [
  ['portioned', {}, LABEL.expiresAt],
  ['thawed', {}, LABEL.expiresAt],
  ['thawed', { expiresAt: '2026-04-01T13:00:00.000Z' }, '2026-03-05T13:00:00.000Z'],
  ['frozen', {}, '2026-04-02T13:00:00.000Z'],
  ['frozen', { manufacturerExpiryDate: '2026-03-10' }, '2026-03-10T23:59:00.000Z'],
]) {
  test(`a container with ${JSON.stringify(fields)} that is ${handling} expires at ${expectedExpiresAt}`, () => {
    const draft = createRelabelDraft({ ...OPEN_LABEL, ...fields }, handling, PRODUCT);

    assert.equal(resolveDraft(draft, NOW, 'UTC').expiresAt, expectedExpiresAt);
  });
}

test('splitPrintJob splits inside a label', () => {
  const labels = [{ copyNumbers: [1] }, { copyNumbers: [2, 3] }, { copyNumbers: [1] }];

  assert.deepEqual(splitPrintJob(labels, 2), {
    printedLabels: [{ copyNumbers: [1] }, { copyNumbers: [2] }],
    missingLabels: [{ copyNumbers: [3] }, { copyNumbers: [1] }],
  });
});

test('a label is printed once its open copies are', () => {
  const label = addOutcome(OPEN_LABEL, { ...USED_OUTCOME, copyNumber: 3 });

  assert.equal(computePrintedCount({ ...label, copyNumbers: [1, 2] }), 3);
});

for (const [text, unit, expectedQuantity] of [
  ['2,5 Kg', 'kg', 2.5],
  ['350g', 'kg', 0.35],
  ['500 ml', 'L', 0.5],
  ['2 L', 'kg', null],
  ['1.500 g', 'kg', null],
  ['meia cuba', 'kg', null],
  [null, 'kg', null],
]) {
  test(`the label quantity ${text} is ${expectedQuantity} ${unit}`, () => {
    assert.equal(parseLabelQuantity(text, unit), expectedQuantity);
  });
}
