import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** Polls, because text that is still fading in fails the contrast rule. */
export async function expectNoAxeViolations(page: Page) {
  await expect.poll(() => listViolations(page), 'WCAG 2.2 AA violations').toEqual([]);
}

/** Like `page.getByText`, without the inactive screens, which stay mounted but are aria-hidden. */
export function getScreenText(page: Page, text: string) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}
