import { expect, test } from 'vitest';

import { getIds } from '../feed/list-helpers';
import { createMember } from '../support/factories';
import { setUpSearch } from './search-helpers';

const { community, fetchResults, insertText } = setUpSearch();

async function createAuthor(displayName, { status = 'visible', ...columns } = {}) {
  const author = await createMember(community, { displayName, ...columns });
  await insertText({ author, status });
  return author;
}

const searchAuthorIds = async (...query) => getIds((await fetchResults(...query)).authors);

test('finds authors who have a listed post, verified ones first', async () => {
  const namesake = await createAuthor('Jazz Society');
  const verified = await createAuthor('The Jazz Societies', { verifiedAt: new Date() });
  const blocked = await createAuthor('Jazz Society Fan');
  await community.sendRequest(community.reader, 'PUT', `/me/blocks/${blocked.id}`);
  await createAuthor('Jazz Society Hidden', { status: 'hidden' });
  await createAuthor('Jazz Society Deleted', { status: 'deleted' });
  await createAuthor('Chess Society');
  await createMember(community, { displayName: 'Jazz Society Reader' });

  expect(await searchAuthorIds('Jazz Society')).toEqual([verified.id, namesake.id]);
  expect(await searchAuthorIds('ja')).toEqual([verified.id, namesake.id]);
});

test('a verified author and an exact name precede many names with the same prefix', async () => {
  for (let index = 0; index < 40; index++) await createAuthor(`Annabel ${index}`);
  const exact = await createAuthor('Ann Smithson-Jones');
  const verified = await createAuthor('Annex Reception Desk', { verifiedAt: new Date() });

  const authorIds = await searchAuthorIds('ann');

  expect(authorIds).toHaveLength(10);
  expect(authorIds.slice(0, 2)).toEqual([verified.id, exact.id]);
});

test('an author is found by the current name only', async () => {
  const author = await createAuthor('Zoë Schlüter');
  expect(await searchAuthorIds('zoe schlueter')).toEqual([author.id]);

  await community.sendRequest(author, 'PUT', '/me', { displayName: 'Rowing Club' });

  expect(await searchAuthorIds('zoe')).toEqual([]);
  expect(await searchAuthorIds('rowing')).toEqual([author.id]);
});
