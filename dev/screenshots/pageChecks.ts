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

export function getVisibleRouteNames(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[data-testid^="screen-"]')]
    .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden="true"]'))
    .map((element) => element.dataset.testid?.replace('screen-', '') ?? '');
}
