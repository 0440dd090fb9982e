import { expect, type Page } from '@playwright/test';

import type { Backend, Member } from './backend';
import { getButton } from './controls';

export const getAgendaLine = (page: Page) => getButton(page, /Open the agenda$/);

/** Opens the Agenda from Events, or from Home if something is on today. */
export async function openAgenda(page: Page) {
  await getAgendaLine(page).click();
  await expect(page.getByTestId('day-strip')).toBeVisible();
}

export function getAgendaEvent(page: Page, title: string) {
  return page.getByTestId('agenda-event').filter({ has: page.getByText(title, { exact: true }) });
}

/** `day` is part of a heading, such as "Sat 14 Mar". */
export const getDayButton = (page: Page, day: string) =>
  page.getByTestId('day-strip').getByRole('radio', { name: day });

/** Expects the mounted headings and rows from top to bottom, each as one line of text. */
export async function expectAgendaRows(page: Page, expectedRows: string[]) {
  const rows = page
    .getByTestId(/^post-list-(agenda|going)$/)
    .locator('[role=heading], [data-testid=agenda-event], [aria-expanded]');
  const listTexts = (elements: HTMLElement[]) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(({ innerText }) => innerText.replace(/\s+/g, ' ').trim());
  await expect.poll(() => rows.evaluateAll(listTexts)).toEqual(expectedRows);
}

export function createEvent(
  backend: Backend,
  author: Member,
  title: string,
  eventStart: string | Date,
  eventEnd: string | Date | null = null,
  columns = {},
) {
  return backend.createPost(author, { category: 'event', title, eventStart, eventEnd, ...columns });
}
