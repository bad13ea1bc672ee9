import type { Page } from '@playwright/test';

/** Runs in the page. Returns a finding for each word that is split over two lines or leaves its control. */
function findMisplacedWords() {
  const CONTROL_SELECTOR = '[role="button"], [role="checkbox"], [role="radio"], [role="tab"]';
  // A glyph box is taller than its line.
  const TOLERANCE = 3;
  const findings: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement?.closest('[aria-hidden="true"]')) continue;
    const control = node.parentElement?.closest(CONTROL_SELECTOR)?.getBoundingClientRect();
    const text = node.parentElement?.getBoundingClientRect();
    if (control && text) {
      const overflows = [
        control.left - text.left,
        text.right - control.right,
        control.top - text.top,
        text.bottom - control.bottom,
      ];
      if (Math.max(...overflows) > TOLERANCE) findings.push(`text outside its control: ${node.textContent}`);
    }
    for (const { 0: word, index } of node.textContent?.matchAll(/[\p{L}\d]+/gu) ?? []) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map((rectangle) => rectangle.top));
      if (lineTops.size > 1) findings.push(`word split over lines: ${word}`);
    }
  }
  return findings;
}

export function listTextLayoutFindings(page: Page) {
  return page.evaluate(findMisplacedWords);
}
