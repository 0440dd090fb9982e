import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const BACKGROUND_COLORS = { dark: 'rgb(12, 16, 21)', light: 'rgb(255, 255, 255)' };
const MIN_TARGET_SIZE = 44;
/** Links are left out: those inside a sentence have the height of their line. */
const CONTROL_ROLES = ['button', 'radio', 'searchbox', 'switch', 'tab', 'textbox'] as const;

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page per run, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

function listSmallControls(page: Page) {
  return CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
      MIN_TARGET_SIZE,
    );
}

/** Waits for `content`, then checks its whole page: target sizes, and axe in both color schemes. */
export async function expectAccessiblePage(content: Locator) {
  const page = content.page();
  await expect(content.first()).toBeVisible();
  expect(await listSmallControls(page), `controls under ${MIN_TARGET_SIZE} pt`).toEqual([]);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      BACKGROUND_COLORS[colorScheme],
    );
    // Polls, because text that is still fading in fails the contrast rule.
    await expect
      .poll(() => listAxeViolations(page), `axe violations in ${colorScheme}`)
      .toEqual([]);
  }
}
