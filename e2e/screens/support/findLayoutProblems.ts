/**
 * Returns one line per layout fault under `app`.
 * Playwright serializes this function into the page, so it must be self-contained.
 */
export function findLayoutProblems(
  app: Element,
  mainAction: Element | null,
): string[] {
  const MIN_TARGET_SIZE = 44;
  const MIN_SCROLL_VIEW_HEIGHT = 88;
  // Street names have no length limit, so a longer word may break.
  const MAX_UNBROKEN_WORD_LENGTH = 16;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]';

  function isInView(element: Element): boolean {
    const { x, width, top, bottom } = element.getBoundingClientRect();
    // A disabled control takes no pointer events, so the hit is its ancestor.
    return [top + 2, bottom - 2].every(y => {
      const hit = document.elementFromPoint(x + width / 2, y);
      return element.contains(hit) || hit?.contains(element);
    });
  }

  function isTargetTooSmall(element: HTMLElement): boolean {
    return (
      element.matches(CONTROL_SELECTOR) &&
      Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE
    );
  }

  function isScrollViewTooShort(element: HTMLElement): boolean {
    return (
      element.clientHeight < MIN_SCROLL_VIEW_HEIGHT &&
      element.scrollHeight > element.clientHeight + 1 &&
      getComputedStyle(element).overflowY === 'auto'
    );
  }

  function getTextNodes(element: HTMLElement): Text[] {
    return [...element.childNodes].filter(node => node instanceof Text);
  }

  function isOutOfBounds(element: HTMLElement): boolean {
    const box = element.getBoundingClientRect();
    const controlBox = element
      .closest(CONTROL_SELECTOR)
      ?.getBoundingClientRect();
    const { left, right } = controlBox ?? app.getBoundingClientRect();
    const { top, bottom } = controlBox ?? box;
    return (
      Math.max(left - box.left, box.right - right) > 1 ||
      Math.max(top - box.top, box.bottom - bottom) > 1 ||
      box.right > innerWidth
    );
  }

  function isTruncated(element: HTMLElement): boolean {
    return (
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 2)
    );
  }

  function hasBrokenWord(element: HTMLElement): boolean {
    return getTextNodes(element).some(node =>
      [...node.data.matchAll(/\p{L}+/gu)].some(word => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return (
          word[0].length <= MAX_UNBROKEN_WORD_LENGTH &&
          range.getClientRects().length > 1
        );
      }),
    );
  }

  const elements = [...app.querySelectorAll<HTMLElement>('*')].filter(
    element =>
      element.checkVisibility() && !element.closest('[aria-hidden=true], .map'),
  );
  const texts = elements.filter(element => getTextNodes(element).length > 0);
  const pinnedElements = [
    app.querySelector('[role=banner] button'),
    mainAction,
  ];
  const elementsByProblem = {
    'out of view': pinnedElements.filter(
      element => element && !isInView(element),
    ),
    'touch target too small': elements.filter(isTargetTooSmall),
    'scroll view too short': elements.filter(isScrollViewTooShort),
    'text out of bounds': texts.filter(isOutOfBounds),
    'text truncated': texts.filter(isTruncated),
    'word broken across lines': texts.filter(hasBrokenWord),
    'unresolved text': texts.filter(({ textContent }) =>
      /{{|undefined|NaN/.test(textContent),
    ),
  };
  return Object.entries(elementsByProblem).flatMap(([problem, matches]) =>
    matches.map(
      element =>
        `${problem}: ${element?.ariaLabel ?? element?.textContent.slice(0, 80)}`,
    ),
  );
}
