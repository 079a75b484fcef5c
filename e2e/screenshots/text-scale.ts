import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Imitates the system text size, which the preview ignores, within each text's `maxFontSizeMultiplier`. */
export async function applyTextScale(page: Page, textScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    function getMaximumScale(fiber: Fiber | null | undefined): number {
      return fiber ? (fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaximumScale(fiber.return)) : Infinity;
    }

    const scaledTexts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')].map(
      (element) => {
        const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        const scale = Math.min(requestedScale, getMaximumScale(fiber));
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          style: {
            fontSize: `${parseFloat(fontSize) * scale}px`,
            lineHeight: `${parseFloat(lineHeight) * scale}px`,
          },
        };
      },
    );
    for (const { element, style } of scaledTexts) Object.assign(element.style, style);
  }, textScale);
}
