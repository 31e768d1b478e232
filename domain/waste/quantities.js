import { normalizeText, parseDecimal } from '../input/index.js';
import { wasteQuantitySchema } from './schemas.js';

const UNIT_FACTORS = { 'g/kg': 0.001, 'kg/g': 1000, 'ml/l': 0.001, 'l/ml': 1000 };

/** Reads the free text of a label's quantity, such as "500 g", as a number of `unit`. Returns null if it is not one. */
export function parseLabelQuantity(text, unit) {
  const [, numberText, unitText] = /^([\d.,]+)\s*(\D+)$/.exec(text ?? '') ?? [];
  if (!numberText || !unit) return null;

  const [fromUnit, toUnit] = [unitText, unit].map(normalizeText);
  const factor = fromUnit === toUnit ? 1 : UNIT_FACTORS[`${fromUnit}/${toUnit}`];
  return wasteQuantitySchema.safeParse(Number((parseDecimal(numberText).value * factor).toFixed(3))).data ?? null;
}
