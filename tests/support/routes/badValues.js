const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const MALFORMED_CURSORS = [
  'text',
  '\0',
  '__',
  '9'.repeat(30),
  `2026-02-30_${UNKNOWN_ID}`,
  `0000-01-01T00:00:00Z_${UNKNOWN_ID}`,
];

// The first pattern that matches a sample's text applies. No field accepts `invalid`; some accept `unusual`.
const TEXT_VALUES = [
  { pattern: /^$/, invalid: MALFORMED_CURSORS, unusual: [UNKNOWN_ID, '2026-03-02_text', '2026-03-02T10:00:00Z'] },
  {
    pattern: /^[0-9a-f-]{36}$/,
    invalid: ['text', `${UNKNOWN_ID}\0`],
    unusual: [UNKNOWN_ID],
  },
  {
    pattern: /^\d{4}-\d\d-\d\dT/,
    invalid: [
      'text',
      '2026-02-30T10:00:00Z',
      '2026-03-02T25:00:00Z',
      '0000-01-01T00:00:00Z',
      '1970-01-01T00:00:00+14:00',
    ],
    unusual: ['1970-01-01T00:00:00Z', '2199-12-31T23:59:59Z'],
  },
  {
    pattern: /^\d{4}-\d\d-\d\d$/,
    invalid: ['infinity', '2026-02-30', '0000-01-01', '9999-12-31', '2026-03-02\0'],
    unusual: ['1970-01-01', '2199-12-31'],
  },
  { pattern: /^\d{4}-\d\d$/, invalid: ['2026-13', '0000-01', '2026-03\0'], unusual: ['2199-12'] },
  { pattern: /^\d\d:\d\d$/, invalid: ['24:00', '08:60', '08:00\0'], unusual: ['00:00'] },
  { pattern: /./, invalid: ['a'.repeat(2001)], unusual: ['', 'a\0b', 'a\ud800', '__proto__', `'"\\%_{}$1`] },
];
const NUMBER_VALUES = { invalid: ['text'], unusual: [-1, 0, 0.0001, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308] };

function getValuesForType(sampleValue) {
  if (typeof sampleValue === 'string') return TEXT_VALUES.find(({ pattern }) => pattern.test(sampleValue));
  if (typeof sampleValue === 'number') return NUMBER_VALUES;
  if (Array.isArray(sampleValue)) return { invalid: ['text'], unusual: [[], [...sampleValue, ...sampleValue]] };
  return { invalid: ['text'], unusual: [] };
}

function getValuesForSource({ path, value }) {
  if (path.startsWith('params')) return { invalid: [], unusual: [value.toUpperCase()] };
  if (path.startsWith('query')) return { invalid: [[value, value]], unusual: [undefined] };
  return { invalid: [[[value]]], unusual: [undefined, null, 7, { toString: 7 }] };
}

/** Lists what to send in place of a sample's `field`, as `{value, isInvalid}`. An undefined value omits the field. */
export function listBadValues(field) {
  return [getValuesForType(field.value), getValuesForSource(field)].flatMap(({ invalid, unusual }) => [
    ...invalid.map((value) => ({ value, isInvalid: true })),
    ...unusual.map((value) => ({ value, isInvalid: false })),
  ]);
}
