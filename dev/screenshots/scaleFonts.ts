import type { Page } from 'playwright-core';

/** Texts that the app renders with `allowFontScaling={false}`: tabs, color scales, attribution, live values. */
const UNSCALED_SELECTOR =
  '[role="tab"], [role="img"]:not(:has(svg)), [role="link"], [role="timer"], [data-testid="fixed-size-value"]';

/** Imitates the system's font scale, which react-native-web lacks, by rewriting its style rules. */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.addStyleTag({
    content: `:root { --font-scale: ${fontScale} } ${UNSCALED_SELECTOR} { --font-scale: 1 }`,
  });
  await page.evaluate(() => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule)) continue;
      for (const property of ['font-size', 'line-height']) {
        const value = rule.style.getPropertyValue(property);
        if (value.endsWith('px'))
          rule.style.setProperty(property, `calc(${value} * var(--font-scale))`);
      }
    }
  });
}
