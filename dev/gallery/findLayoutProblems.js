/** Runs in the page, so it refers to nothing outside itself. Returns a description of each problem on the top screen. */
export function findLayoutProblems() {
  const MIN_TOUCH_TARGET_PX = 48;
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=checkbox]';

  function isInHorizontalScroller(element) {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
  }

  function findTextProblem(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutsideViewport = left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX;
    if (isOutsideViewport && !isInHorizontalScroller(element)) return 'text outside the screen';
    const isWiderThanElement = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
    if (isWiderThanElement && getComputedStyle(element).textOverflow !== 'ellipsis') return 'text overflows';
    if (/^[a-z]+(\.[a-z]\w*){2,}$|{{|undefined|NaN|Invalid date/.test(element.textContent)) return 'unformatted text';
    return null;
  }

  function findControlProblem(element) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) >= MIN_TOUCH_TARGET_PX - TOLERANCE_PX) return null;
    return `touch target of ${Math.round(width)}×${Math.round(height)}`;
  }

  const visibleElements = [...document.body.querySelectorAll('div, button, h1, h2')].filter(
    (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
  );
  const descriptions = visibleElements.flatMap((element) => {
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const problem =
      (hasText && findTextProblem(element)) || (element.matches(CONTROL_SELECTOR) && findControlProblem(element));
    return problem ? [`${problem}: "${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`] : [];
  });
  return [...new Set(descriptions)];
}
