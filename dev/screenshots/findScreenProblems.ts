import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Rules about keyboard focus and web pages, which have no counterpart on a phone. */
const BROWSER_ONLY_RULE_IDS = ['aria-hidden-focus', 'scrollable-region-focusable', 'frame-title'];

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const options: axe.RunOptions = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    iframes: false,
    resultTypes: ['violations'],
    rules: Object.fromEntries(BROWSER_ONLY_RULE_IDS.map((id) => [id, { enabled: false }])),
  };
  const context = { exclude: ['[aria-hidden="true"]'] };
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(context)}, ${JSON.stringify(options)})`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
  );
}

/** Runs in the page. */
function listTextProblems(elements: Element[]): string[] {
  return elements.flatMap((element) => {
    const text = element.textContent;
    if (/^[a-z]+(\.[a-zA-Z]\w*)+$|\{\{|\bNaN\b|\bundefined\b/.test(text))
      return [`unresolved text: ${text}`];
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    return !hasEllipsis && element.scrollWidth > element.clientWidth + 1
      ? [`clipped text: ${text}`]
      : [];
  });
}

/** Runs in the page. Finds words that are too long for their line. */
function listBrokenWords(elements: Element[]): string[] {
  const textNodes = elements.flatMap((element) =>
    [...element.childNodes].filter((node) => node instanceof Text),
  );
  return textNodes.flatMap((node) =>
    [...node.data.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      return lineCount > 1 ? [`broken word: ${word}`] : [];
    }),
  );
}

export async function findScreenProblems(page: Page): Promise<string[]> {
  const texts = page.locator('[dir="auto"]:not(input, textarea, [aria-hidden="true"] *)');
  return [
    ...(await findAccessibilityViolations(page)),
    ...(await texts.evaluateAll(listTextProblems)),
    ...(await texts.evaluateAll(listBrokenWords)),
  ];
}
