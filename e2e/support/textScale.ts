import type { Page } from '@playwright/test';

const MAX_LENGTH_PX = 64;

/**
 * Imitates the tablet's text size setting, which scales text but not icons or layout. React Native
 * Web writes lengths in px, either inline or as one class for each declaration.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const content = await page.evaluate(
    ([factor, maxLengthPx]) => {
      const styleRules = [...document.styleSheets]
        .flatMap(sheet => [...sheet.cssRules])
        .filter(rule => rule instanceof CSSStyleRule);
      return ['font-size', 'line-height']
        .flatMap(property => [
          ...styleRules
            .map(rule => [rule.selectorText, rule.style.getPropertyValue(property)])
            .filter(([selector, value]) => selector.startsWith('.r-') && value.endsWith('px'))
            .map(([selector, value]) => `${selector} { ${property}: calc(${value} * ${factor}) }`),
          ...Array.from(
            { length: maxLengthPx },
            (_, lengthPx) =>
              `[style*="${property}: ${lengthPx}px"]:not([style*="Ionicons"])
               { ${property}: ${lengthPx * factor}px !important }`,
          ),
        ])
        .join('\n');
    },
    [scale, MAX_LENGTH_PX],
  );
  const styleElement = await page.addStyleTag({ content });
  return () => styleElement.evaluate(element => (element as Element).remove());
}
