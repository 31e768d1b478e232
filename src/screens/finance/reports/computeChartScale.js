const TARGET_SECTION_COUNT = 5;
const MIN_STEP_CENTS = 100;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns a round `stepCents`, and how many steps above and below zero an axis needs to hold `amountsCents`. */
export default function computeChartScale(amountsCents) {
  const positiveExtent = Math.max(0, ...amountsCents);
  const negativeExtent = Math.abs(Math.min(0, ...amountsCents));
  const minStepCents = Math.max((positiveExtent + negativeExtent) / TARGET_SECTION_COUNT, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const stepCents = magnitude * STEP_MULTIPLIERS.find((multiplier) => magnitude * multiplier >= minStepCents);
  return {
    stepCents,
    // BarChart derives its scale from the positive sections, so an all-negative chart needs one too.
    positiveSectionCount: Math.max(1, Math.ceil(positiveExtent / stepCents)),
    negativeSectionCount: Math.ceil(negativeExtent / stepCents),
  };
}
