import { expect } from 'vitest';

export const NEWS_INPUT = {
  title: 'Library opening hours',
  body: 'The main library stays open until midnight this week.',
  category: 'news',
};

export const EVENT_INPUT = {
  title: 'Open-air cinema',
  body: 'Bring a blanket to the north lawn.',
  category: 'event',
  eventStart: '2099-06-01T19:00:00.000Z',
  eventEnd: '2099-06-01T22:00:00.000Z',
  eventLocation: 'North lawn',
};

/** Publishes `NEWS_INPUT`, overridden by `fields`, through the API and returns the post. */
export async function publishPost(testServer, author, fields = {}) {
  const input = { ...NEWS_INPUT, ...fields };
  const response = await testServer.sendRequest(author, 'POST', '/posts', input);
  expect(response).toMatchObject({ status: 201 });
  return response.body;
}
