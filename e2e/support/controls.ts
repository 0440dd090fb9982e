import type { Page } from '@playwright/test';

type Scope = Pick<Page, 'getByRole'>;

/** A string matches the whole name, since "Hide" and "Hide post" are different buttons. */
export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const goBack = (page: Page) => getButton(page, 'Back').click();

/** Like `page.getByText`, without the inactive screens, which stay mounted but are aria-hidden. */
export function getScreenText(page: Page, text: string) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}
