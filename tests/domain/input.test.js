import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch, parseCents, parseDecimal, sortByName } from '@prumo/domain/input';
import { taxIdSchema } from '@prumo/domain/validation';
import fc from 'fast-check';

const EXPECTED_DECIMALS = {
  '4,5': 4.5,
  4.5: 4.5,
  '−18,5': -18.5,
  '1.234,56': 1234.56,
  '1,234.56': 1234.56,
  '0.350': 0.35,
  '1,250': 1.25,
  ',5': 0.5,
  '1.234.567': 1234567,
  ' ': null,
};

for (const [text, expectedValue] of Object.entries(EXPECTED_DECIMALS)) {
  test(`parseDecimal reads "${text}" as ${expectedValue}`, () => {
    assert.deepEqual(parseDecimal(text), { value: expectedValue });
  });
}

const EXPECTED_REASONS = {
  1.234: 'ambiguous_number',
  '4,5,6': 'invalid_number',
  '1e3': 'invalid_number',
  '-': 'invalid_number',
  '1 2': 'invalid_number',
  '0,1234': 'too_many_decimals',
};

for (const [text, expectedReason] of Object.entries(EXPECTED_REASONS)) {
  test(`parseDecimal rejects "${text}" as ${expectedReason}`, () => {
    assert.deepEqual(parseDecimal(text), { invalidReason: expectedReason });
  });
}

test('parseCents reads the point in 1.234 as a thousands separator', () => {
  assert.deepEqual(parseCents('1.234'), { value: 123400 });
});

test('parseCents inverts Brazilian currency formatting', () => {
  const formatter = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });
  const property = fc.property(fc.integer({ min: 1, max: 99_999_999_999 }), (amountCents) => {
    assert.deepEqual(parseCents(formatter.format(amountCents / 100)), { value: amountCents });
  });

  fc.assert(property, { seed: 1 });
});

test('matchesSearch ignores case, accents and word order', () => {
  assert.equal(matchesSearch('Pão de Queijo', ' queijo PAO '), true);
});

test('sortByName ignores case and accents', () => {
  const names = sortByName([{ name: 'Batata' }, { name: 'água' }]).map((record) => record.name);

  assert.deepEqual(names, ['água', 'Batata']);
});

test('taxIdSchema normalizes a punctuated, lowercase, alphanumeric CNPJ', () => {
  assert.equal(taxIdSchema.parse('12.abc.345/01de-35'), '12ABC34501DE35');
});

test('taxIdSchema rejects a wrong check digit', () => {
  assert.equal(taxIdSchema.safeParse('11222333000182').success, false);
});
