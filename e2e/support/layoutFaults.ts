/** Runs in the page. Lists controls under 64 × 64, and text that is cut off or lies over other text. */
export function layoutFaults() {
  const top = document.querySelector('[role=dialog]') ?? document.body;
  const shown = (selector: string) =>
    [...top.querySelectorAll<HTMLElement>(selector)].filter(
      element => element.checkVisibility() && !element.closest('[inert]'),
    );
  const faults: string[] = [];
  const name = (element: HTMLElement) => element.ariaLabel ?? element.innerText.slice(0, 30);

  for (const control of shown('[role=button], [role=tab], [role=radio], [role=switch], input, textarea')) {
    if (control.offsetWidth < 64 || control.offsetHeight < 64) faults.push(`small: ${name(control)}`);
  }

  const scroller = (element: HTMLElement | null): HTMLElement | null =>
    !element || getComputedStyle(element).overflowY === 'auto' ? element : scroller(element.parentElement);
  const texts = shown('div[dir=auto], h1, h2').map(element => ({
    element,
    box: element.getBoundingClientRect(),
    within: scroller(element),
  }));
  for (const [index, { element, box, within }] of texts.entries()) {
    // A row's preview is shortened on purpose; its sheet shows all of it.
    const isPreview = getComputedStyle(element).textOverflow === 'ellipsis';
    const isCut = element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 6;
    const isOutside = box.left < -1 || box.right > innerWidth + 1 || (!within && box.bottom > innerHeight + 1);
    if ((isCut && !isPreview) || isOutside) faults.push(`clipped: ${name(element)}`);
    for (const other of texts.slice(index + 1).filter(text => text.within === within)) {
      const overlaps =
        Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > 1 &&
        Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > 1;
      if (overlaps) faults.push(`overlap: ${name(element)} / ${name(other.element)}`);
    }
  }
  return faults;
}
