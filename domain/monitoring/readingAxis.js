const TARGET_SECTION_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns round, evenly spaced ticks with one below the lowest of `values` and one above the highest. */
export function computeAxisTicks(values) {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const minStep = (highest - lowest || TARGET_SECTION_COUNT) / TARGET_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep);
  const firstIndex = Math.ceil(lowest / step) - 1;
  const tickCount = Math.floor(highest / step) + 2 - firstIndex;
  return Array.from({ length: tickCount }, (_value, index) => (firstIndex + index) * step);
}
