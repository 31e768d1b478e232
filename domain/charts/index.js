const TARGET_SECTION_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5, 10];
const MIN_STEP_CENTS = 100;

/** Rounds `minStep` up to 1, 2 or 5 times a power of ten. */
function roundStepUp(minStep) {
  const powerOfTen = 10 ** Math.floor(Math.log10(minStep));
  return powerOfTen * STEP_MULTIPLIERS.find((multiplier) => multiplier * powerOfTen >= minStep);
}

/** Returns round, evenly spaced ticks with one below the lowest of `values` and one above the highest. */
export function computeAxisTicks(values) {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const step = roundStepUp((highest - lowest || TARGET_SECTION_COUNT) / TARGET_SECTION_COUNT);
  const firstIndex = Math.ceil(lowest / step) - 1;
  const tickCount = Math.floor(highest / step) + 2 - firstIndex;
  return Array.from({ length: tickCount }, (_value, index) => (firstIndex + index) * step);
}

/** Returns a round `stepCents`, and how many steps above and below zero an axis needs to hold `amountsCents`. */
export function computeChartScale(amountsCents) {
  const positiveExtent = Math.max(0, ...amountsCents);
  const negativeExtent = Math.abs(Math.min(0, ...amountsCents));
  const stepCents = roundStepUp(Math.max((positiveExtent + negativeExtent) / TARGET_SECTION_COUNT, MIN_STEP_CENTS));
  return {
    stepCents,
    // BarChart derives its scale from the positive sections, so an all-negative chart needs one too.
    positiveSectionCount: Math.max(1, Math.ceil(positiveExtent / stepCents)),
    negativeSectionCount: Math.ceil(negativeExtent / stepCents),
  };
}
