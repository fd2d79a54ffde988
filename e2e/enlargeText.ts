import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE, typography } from '../src/theme';

const TEXT_SCALE = 1.3;
/** The live figures are larger than this, and ignore the text size. */
const MAX_SCALED_PX = typography.title.fontSize;
const RELAYOUT_MS = 200;

/**
 * Approximates a phone's 130% text size, which a browser does not have, and returns a function that
 * undoes it. Sizes above the section style are figures, which the app scales less.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const scales = {
    text: TEXT_SCALE,
    figure: MAX_FONT_SCALE.figure,
    maxTextPx: typography.section.fontSize,
    maxScaledPx: MAX_SCALED_PX,
  };
  const originals = await page.evaluateHandle(({ text, figure, maxTextPx, maxScaledPx }) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')];
    const entries = elements.map(element => ({
      element,
      cssText: element.style.cssText,
      fontSizePx: parseFloat(getComputedStyle(element).fontSize),
      lineHeightPx: parseFloat(getComputedStyle(element).lineHeight),
    }));
    for (const { element, fontSizePx, lineHeightPx } of entries.filter(
      entry => entry.fontSizePx <= maxScaledPx,
    )) {
      const scale = fontSizePx > maxTextPx ? figure : text;
      element.style.fontSize = `${fontSizePx * scale}px`;
      element.style.lineHeight = `${lineHeightPx * scale}px`;
    }
    return entries;
  }, scales);
  await page.waitForTimeout(RELAYOUT_MS);

  return () =>
    originals.evaluate(entries =>
      entries.forEach(({ element, cssText }) => (element.style.cssText = cssText)),
    );
}
