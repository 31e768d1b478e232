/** Runs in the page, so it refers to nothing outside itself. Returns a description of each problem on the top screen. */
export function findLayoutProblems() {
  const MIN_TOUCH_TARGET_PX = 48;
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=checkbox]';
  // A longer sequence, such as an access key, and an e-mail address may break anywhere.
  const WORD_PATTERN = /(?<!\S)[\p{L}\d.,]{2,24}(?!\S)/gu;
  const UNFORMATTED_PATTERN = /^[a-z]+(\.[a-z]\w*)+$|{{|undefined|NaN|Invalid date/;

  function isInHorizontalScroller(element) {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
  }

  function isOutsideParent(element) {
    const inner = element.getBoundingClientRect();
    const outer = element.parentElement.getBoundingClientRect();
    return outer.left - inner.left > TOLERANCE_PX || inner.right - outer.right > TOLERANCE_PX;
  }

  function hasBrokenWord(textNode) {
    return [...textNode.data.matchAll(WORD_PATTERN)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
    });
  }

  function findTextProblem(element) {
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    if (textNodes.length === 0) return null;
    const { left, right } = element.getBoundingClientRect();
    const isOutsideViewport = left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX;
    if (isOutsideViewport && !isInHorizontalScroller(element)) return 'text outside the screen';
    if (isOutsideParent(element)) return 'text outside its container';
    const isWiderThanElement = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
    if (isWiderThanElement && getComputedStyle(element).textOverflow !== 'ellipsis') return 'text overflows';
    if (textNodes.some(hasBrokenWord)) return 'word broken across lines';
    return UNFORMATTED_PATTERN.test(element.textContent) ? 'unformatted text' : null;
  }

  function findControlProblem(element) {
    const { width, height } = element.getBoundingClientRect();
    const isLargeEnough = Math.min(width, height) >= MIN_TOUCH_TARGET_PX - TOLERANCE_PX;
    if (isLargeEnough || !element.matches(CONTROL_SELECTOR)) return null;
    return `touch target of ${Math.round(width)}×${Math.round(height)}`;
  }

  const visibleElements = [...document.body.querySelectorAll('div, button, h1, h2')].filter(
    (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
  );
  const descriptions = visibleElements.flatMap((element) => {
    const problem = findTextProblem(element) ?? findControlProblem(element);
    return problem ? [`${problem}: "${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`] : [];
  });
  return [...new Set(descriptions)];
}
