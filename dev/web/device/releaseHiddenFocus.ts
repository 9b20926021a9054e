/** A phone takes the focus from a covered screen. A browser keeps it there, and warns. */
export function releaseHiddenFocus(container: Element): void {
  const observer = new MutationObserver(() =>
    container.querySelector<HTMLElement>('[aria-hidden="true"] :focus')?.blur(),
  );
  observer.observe(container, {
    subtree: true,
    attributeFilter: ['aria-hidden'],
  });
}
