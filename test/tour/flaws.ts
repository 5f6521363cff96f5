import AxeBuilder from '@axe-core/playwright';
import { catalogues } from '@evcek/frontend/src/i18n';
import type { Page } from '@playwright/test';

const RAW_TEXT = new RegExp(
  `\\b(${Object.keys(catalogues.tr).join('|')})\\.[a-zA-Z]\\S*|{{|undefined|NaN|\\[object`,
  'g'
);
/** Money, or a quantity with its unit. A percent is neither. */
const AMOUNT = /[₺$€]\d\S*|(?<![%\d.,])\d[\d.]*,\d\d|\d[\d.,]* (TL|gr|adet|USD|EUR|BTC)\b/g;

/** Runs in the page: amounts that are clipped or broken over lines, and what sticks out sideways. */
function layoutFlaws() {
  const flaws: string[] = [];
  const sticksOut = (inner: DOMRect, outer: DOMRect) =>
    inner.left < outer.left - 1 || inner.right > outer.right + 1;

  function isClipped(box: DOMRect, element: Element | null): boolean {
    if (!element) return false;
    const clips = getComputedStyle(element).overflowX !== 'visible';
    return (
      (clips && sticksOut(box, element.getBoundingClientRect())) ||
      isClipped(box, element.parentElement)
    );
  }

  for (const element of document.querySelectorAll('body *:not(svg, svg *)')) {
    if (!element.checkVisibility()) continue;
    if (
      element instanceof HTMLInputElement &&
      element.inputMode === 'decimal' &&
      element.scrollWidth > element.clientWidth + 1
    ) {
      flaws.push(`cut amount in a field: ${element.value}`);
    }
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) continue;
      if (sticksOut(element.getBoundingClientRect(), document.body.getBoundingClientRect()))
        flaws.push(`overflow: ${node.data}`);
      for (const { 0: amount, index } of node.data.matchAll(/[-+]?₺[\d.,]*\d|•••• ₺/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + amount.length);
        if (range.getClientRects().length > 1 || isClipped(range.getBoundingClientRect(), element))
          flaws.push(`cut amount: ${amount}`);
      }
    }
  }
  return flaws;
}

/** Everything that is wrong with the screen on show. */
export async function flawsOn(page: Page, { masked }: { masked: boolean }) {
  const shown = await page.locator('body').innerText();
  const words = `${shown}\n${await page.locator('body').ariaSnapshot()}`;
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return [
    ...(await page.evaluate(layoutFlaws)),
    ...(words.match(RAW_TEXT) ?? []).map(text => `raw text: ${text}`),
    ...((masked && words.match(AMOUNT)) || []).map(text => `not masked: ${text}`),
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`
      ),
  ];
}
