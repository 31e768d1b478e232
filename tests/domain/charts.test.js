import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeAxisTicks, computeChartScale } from '@prumo/domain/charts';

test('computeAxisTicks frames freezer readings without reaching zero', () => {
  assert.deepEqual(computeAxisTicks([-25, -18, -12.5]), [-30, -25, -20, -15, -10]);
});

test('computeAxisTicks frames a single value', () => {
  assert.deepEqual(computeAxisTicks([4]), [3, 4, 5]);
});

for (const [description, amountsCents, expectedScale] of [
  ['zero', [0, 0], { stepCents: 100, positiveSectionCount: 1, negativeSectionCount: 0 }],
  ['positive', [90_000, 10_000], { stepCents: 20_000, positiveSectionCount: 5, negativeSectionCount: 0 }],
  ['negative', [-50_000, 0], { stepCents: 10_000, positiveSectionCount: 1, negativeSectionCount: 5 }],
  ['mixed', [120_000, -60_000], { stepCents: 50_000, positiveSectionCount: 3, negativeSectionCount: 2 }],
]) {
  test(`computeChartScale holds ${description} amounts`, () => {
    assert.deepEqual(computeChartScale(amountsCents), expectedScale);
  });
}
