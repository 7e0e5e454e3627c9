import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const SHOWN = ':not([aria-hidden="true"], [aria-hidden="true"] *)';

export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Links inside a sentence are exempt, as in WCAG. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(
      `:is(button, input, textarea, [role=tab], [role=checkbox], [role=radio], div[role=link])${SHOWN}`,
    )
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => {
            const { width, height } = element.getBoundingClientRect();
            return width > 0 && Math.round(Math.min(width, height)) < minSize;
          })
          .map((element) => element.getAttribute('aria-label') ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

/** A browser has no system text size, so this scales text as a phone would: not icons, and tab labels by 1.3. */
export async function doubleTextSize(page: Page) {
  await page
    .locator(`:is([dir=auto], input, textarea)${SHOWN}:not([role=img] *, [data-scaled])`)
    .evaluateAll((elements) => {
      const sizes = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: element.closest('[data-testid=tab-bar]') ? 1.3 : 2 };
      });
      for (const { element, fontSize, lineHeight, scale } of sizes) {
        element.setAttribute('data-scaled', '');
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    });
}

/** Text that is off screen, overflows or is squeezed to a sliver. Ellipses and scrolling rows are exempt. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.locator(`[dir=auto]${SHOWN}:not(input, textarea)`).evaluateAll((elements) => {
    function isInScrollingRow(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || isInScrollingRow(element.parentElement))
      );
    }
    return elements
      .filter((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const overflowsBox =
          getComputedStyle(element).textOverflow !== 'ellipsis' &&
          element.scrollWidth > element.clientWidth + 1;
        const fontSize = parseFloat(getComputedStyle(element).fontSize);
        const isSqueezed = width < 3 * fontSize && height > 2 * fontSize;
        return (
          width > 0 &&
          !isInScrollingRow(element) &&
          (left < -1 || right > innerWidth + 1 || overflowsBox || isSqueezed)
        );
      })
      .map((element) => element.textContent.slice(0, 60));
  });
}
