import { subHours } from 'date-fns';

import { expect, getPostRow, openTab, test } from './support';
import { createEvent, getAgendaLine } from './support/agenda';
import { createPosts, getRowTop, holdResponses, scrollList } from './support/lists';

test('events that arrive after Home do not move its rows', async ({ backend, openApp, page }) => {
  const member = await backend.createMember();
  await createEvent(backend, member, 'Charity relay', subHours(new Date(), 1));
  const { release } = await holdResponses(page, /\/events\?/);
  await openApp(member);
  const expectedTop = await getRowTop(page, 'Charity relay');

  release();

  await expect(getAgendaLine(page)).toContainText('On now: Charity relay');
  expect(await getRowTop(page, 'Charity relay')).toBe(expectedTop);
});

test('the line comes and goes without moving the rows under a reader', async ({
  backend,
  openApp,
  page,
}) => {
  const member = await backend.createMember();
  await createPosts(backend, member, 10);
  await createEvent(backend, member, 'Jazz night', '2099-03-11T19:30Z', '2099-03-11T21:00Z');
  await page.clock.install({ time: '2099-03-10T23:00Z' });
  await openApp(member);
  const getTitle = (title) => getPostRow(page, title).getByTestId('post-title');
  await expect(getTitle('Jazz night')).toHaveCSS('font-size', '26px');
  await expect(getTitle('Story 1')).toHaveCSS('font-size', '18px');
  await expect(getAgendaLine(page)).toBeHidden();

  await page.clock.fastForward('01:00:00');
  await expect(getPostRow(page, 'Jazz night')).toContainText('Today, 19:30');
  await expect(getAgendaLine(page)).toBeHidden();
  await openTab(page, 'Home');
  await expect(getAgendaLine(page)).toContainText('19:30 Jazz night');

  await scrollList(page, 'home', 400);
  const expectedTop = await getRowTop(page, 'Story 4');
  await page.clock.fastForward('22:00:00');
  await expect(getAgendaLine(page)).not.toBeAttached();
  expect(await getRowTop(page, 'Story 4')).toBe(expectedTop);
});
