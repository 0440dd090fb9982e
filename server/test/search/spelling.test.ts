import { expect, test } from 'vitest';

import { getIds, getTimeHoursAgo, setPostStatus } from '../feed/list-helpers';
import { createMember } from '../support/factories';
import { setUpSearch } from './search-helpers';

const { community, searchIds, fetchResults, insertText } = setUpSearch();

const NO_RESULTS = { items: [], correctedQuery: null };

async function listStoredWords() {
  const { rows } = await community.services.pool.query('select word from search_words order by 1');
  return rows.map(({ word }) => word);
}

test.each([
  ['libary', 'library'],
  ['Libarry,', 'library'],
  ['librery', 'library'],
  ['the libbrary open', 'the library open'],
  ['acomodation', 'accommodation'],
  ['библотека', 'библиотека'],
])('%j is corrected to %j', async (query, correctedQuery) => {
  const post = await insertText({
    title: 'Library opening',
    body: 'oven accommodation библиотека',
  });

  expect(await fetchResults(query)).toMatchObject({ items: [{ id: post.id }], correctedQuery });
});

test('a query that matches a post or an author is not corrected', async () => {
  const author = await createMember(community, { displayName: 'Cress' });
  await insertText({ title: 'Library chess', author });
  const post = await insertText({ title: 'Libary' });

  expect(await fetchResults('libary')).toMatchObject({ ...NO_RESULTS, items: [{ id: post.id }] });
  expect(await fetchResults('cress')).toMatchObject({
    ...NO_RESULTS,
    authors: [{ id: author.id }],
  });
});

test('the most frequent near word is chosen, and later pages keep it', async () => {
  await insertText({ title: 'Lectern lectura' });
  const posts = [];
  for (const ageHours of [1, 2, 3]) {
    posts.push(await insertText({ title: 'Lecture', createdAt: getTimeHoursAgo(ageHours) }));
  }

  expect(await searchIds('lecturo', { limit: 2 })).toEqual(getIds(posts));
});

test.each(['hidden', 'deleted'])('no word of a %s post is suggested or kept', async (status) => {
  const post = await insertText({ title: 'Scholarships embezzled', body: 'bursary' });
  await insertText({ title: 'Scholarship', body: 'bursary' });

  await setPostStatus(community, post, status);

  expect(await fetchResults('embezled')).toMatchObject(NO_RESULTS);
  expect(await fetchResults('scholarshipsx')).toMatchObject(NO_RESULTS);
  expect((await fetchResults('bursery')).correctedQuery).toBe('bursary');
  expect(await listStoredWords()).toEqual(['bursary', 'scholarship']);
});

test('no word remains of an edited text or a deleted account', async () => {
  const author = await createMember(community);
  const post = await insertText({ title: 'Confidential', author });

  await community.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'Public' });
  expect(await listStoredWords()).toEqual(['public']);

  await community.sendRequest(author, 'DELETE', '/me');
  await expect.poll(listStoredWords, { timeout: 30_000 }).toEqual([]);
});

test("a word of a blocked author's posts is not suggested", async () => {
  const author = await createMember(community);
  await insertText({ title: 'Essays overnight', author });
  await community.sendRequest(community.reader, 'PUT', `/me/blocks/${author.id}`);

  expect(await fetchResults('overnigth')).toMatchObject(NO_RESULTS);
});
