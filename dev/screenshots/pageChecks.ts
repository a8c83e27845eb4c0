// These functions run in the page, so each is self-contained.

/** A browser has no system text size, so this scales each text as a phone would, up to its `maxFontSizeMultiplier`. */
export function scaleTexts(fontScale: number): void {
  interface Fiber {
    memoizedProps?: { maxFontSizeMultiplier?: number };
    stateNode: unknown;
    return: Fiber | null;
  }
  function findMaximumScale(fiber: Fiber | null): number | undefined {
    if (!fiber || fiber.stateNode instanceof Element) return undefined;
    return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaximumScale(fiber.return);
  }
  for (const element of document.querySelectorAll<HTMLElement>(
    '[dir]:not([data-scaled]), input:not([data-scaled]), textarea:not([data-scaled])',
  )) {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
      Fiber | undefined;
    const maximumScale = findMaximumScale(fiber?.return ?? null);
    if (!maximumScale) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, maximumScale);
    element.dataset.scaled = '';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Visible controls that lack a role or a name, or are smaller than 44 points. */
export function findInaccessibleControls(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[tabindex="0"], input, textarea')].flatMap(
    (element) => {
      const { width, height } = element.getBoundingClientRect();
      // A modal's focus traps and frame take focus but are no controls.
      if (
        width * height === 0 ||
        element.matches('[role=dialog], [role=none], [role=presentation]') ||
        element.closest('[aria-hidden="true"]')
      )
        return [];
      const name = element.getAttribute('aria-label') ?? element.innerText.trim();
      const description = `"${name.slice(0, 40)}" <${element.tagName.toLowerCase()}>`;
      if (!element.getAttribute('role') && !element.matches('input, textarea, button'))
        return [`${description} has no role`];
      if (!name) return [`${description} has no label`];
      return Math.round(Math.min(width, height)) < 44
        ? [`${description} is ${Math.round(width)}×${Math.round(height)}`]
        : [];
    },
  );
}

/** Visible texts that a container cuts off, amounts that are shortened or wrap, and words that break in two. */
export function findClippedTexts(): string[] {
  const TOLERANCE = 2;
  const UNBREAKABLE_PATTERN =
    /(?<![\p{L}\d_/-])\p{L}{2,20}(?![\p{L}\d_/-])|\d[\d\u00A0.,]*\u00A0₽/gu;

  function isCutOff(element: Element, text: DOMRect): boolean {
    const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(element);
    const box = element.getBoundingClientRect();
    const isOutside =
      text.left >= box.right ||
      text.right <= box.left ||
      text.top >= box.bottom ||
      text.bottom <= box.top;
    const hasEllipsis = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    if (hasEllipsis) {
      const isShortened = text.right > box.right + TOLERANCE;
      return isShortened && /^[^\p{L}]*₽$/u.test(element.textContent);
    }
    if (overflowX !== 'visible' && isOutside) return false;
    if (
      overflowX === 'hidden' &&
      (text.left < box.left - TOLERANCE || text.right > box.right + TOLERANCE)
    )
      return true;
    if (
      overflowY === 'hidden' &&
      (text.top < box.top - TOLERANCE || text.bottom > box.bottom + TOLERANCE)
    )
      return true;
    // What a scroll view hides can be scrolled to.
    return (
      overflowX === 'visible' &&
      element.parentElement !== null &&
      isCutOff(element.parentElement, text)
    );
  }

  function findBrokenWord(node: Node): string | undefined {
    return [...(node.textContent ?? '').matchAll(UNBREAKABLE_PATTERN)].find((match) => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    })?.[0];
  }

  return [...document.querySelectorAll('[dir]:not([aria-hidden="true"] *)')].flatMap((element) =>
    [...element.childNodes]
      .filter((node) => node instanceof Text && /[\p{L}\d]/u.test(node.data))
      .flatMap((node) => {
        const range = new Range();
        range.selectNodeContents(node);
        const description = `"${node.textContent?.slice(0, 40)}"`;
        if (isCutOff(element, range.getBoundingClientRect())) return [`${description} is clipped`];
        const brokenWord = findBrokenWord(node);
        return brokenWord ? [`${description} breaks inside "${brokenWord}"`] : [];
      }),
  );
}

export function getVisibleRouteNames(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[data-testid^="screen-"]')]
    .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden="true"]'))
    .map((element) => element.dataset.testid?.replace('screen-', '') ?? '');
}
