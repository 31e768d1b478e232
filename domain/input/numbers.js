// A parser returns `{value}`, which is null for blank text, or `{invalidReason}`.

const NUMBER_FORMATS = [
  { pattern: /^(?=.*\d)\d*[.,]?\d*$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: '.' },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ',' },
];

// In `1.234` the point can be a decimal point or a thousands separator.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

function parseNumber(text, maxDecimalCount) {
  const signedText = text.replace(/R\$/i, '').replace(/\s+/g, ' ').trim();
  if (signedText === '') return { value: null };

  const sign = /^[-−–]/.test(signedText) ? -1 : 1;
  let digits = signedText.replace(/^[-−–+] ?/, '');
  if (AMBIGUOUS_PATTERN.test(digits)) {
    if (maxDecimalCount >= 3) return { invalidReason: 'ambiguous_number' };
    digits = digits.replace('.', '');
  }

  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(digits));
  if (!format) return { invalidReason: 'invalid_number' };

  const magnitude = Number(digits.replaceAll(format.groupSeparator, '').replace(',', '.'));
  if (Number(magnitude.toFixed(maxDecimalCount)) !== magnitude) return { invalidReason: 'too_many_decimals' };
  return { value: magnitude === 0 ? 0 : sign * magnitude };
}

/** Parses a quantity or reading of up to three decimals, such as `4,5`, `4.5`, `-18` or `1.234,56`. */
export function parseDecimal(text) {
  return parseNumber(text, 3);
}

/** Parses an amount in reais, such as `R$ 12,00`, into integer cents. */
export function parseCents(text) {
  const result = parseNumber(text, 2);
  return result.value ? { value: Math.round(result.value * 100) } : result;
}
