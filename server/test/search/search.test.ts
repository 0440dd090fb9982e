import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import {
  fetchAllIds,
  getIds,
  getTimeHoursAgo,
  setPostStatus,
  setUpCommunity,
} from '../feed/list-helpers';
import { insertPost } from '../support/factories';

const FILLER = '00000000000000000000';

const community = setUpCommunity();

const searchIds = (q, query = {}) =>
  fetchAllIds(community, community.reader, '/search', { q, ...query });

const insertText = ({ title = '', body = '', ...columns }) =>
  insertPost(community, community.author, {
    title: `${title} ${FILLER}`,
    body: `${body} ${FILLER}`,
    ...columns,
  });

test.each([
  ['LIBRARY', 'Library hours', 'Liberty hours'],
  ['l', 'Main library', 'Main hall'],
  ['li', 'Main library', 'Main lobby'],
  ['main lib', 'The library, main door', 'Maintenance in the library'],
  ['  hours   library ', 'Library hours', 'Library'],
  ['the who', 'The Who tribute', 'Who is there'],
  ['cafe', 'New CAFÉ', 'New cave'],
  ['Cafe\u0301', 'New cafe', 'New cave'],
  ['lodz strasse', 'Łódź Straße', 'Lodz'],
  ['istanbul', 'İSTANBUL trip', 'Ankara trip'],
  ['библиотека', 'БИБЛИОТЕКА открыта', 'Столовая открыта'],
  ['ΚΟΣ', 'Ο κόσμος', 'Ο κήπος'],
  ['مكتبة', 'مَكْتَبَة الجامعة', 'مطعم الجامعة'],
  ['पुस्तक', 'नया पुस्तकालय', 'नया पाठ'],
  ['C++', 'Intro to C++17', 'Intro to C and chess'],
  ['c#', 'Learn C#.', 'Learn C++'],
  ['lgbtq society', 'LGBTQ+ society', 'Law society'],
  ['#freshers', 'Welcome, #freshers!', 'Welcome back'],
  ['R&D', 'Jobs in R&D', 'R is for data'],
  ['&', 'Q & A', 'Q and A'],
  ["O'Brien", 'Talk by O’Brien', 'Talk by Brian'],
  ['womens rugby', "Women's rugby", 'Mixed rugby'],
  ['spotify night', 'Spotify™ night', 'Quiz night'],
  ['ⴰⵣⵓⵍ', 'ⴰⵣⵓⵍ ⴼⵍⵍⴰⵡⵏ', 'ⴼⵍⵍⴰⵡⵏ'],
  ['covid 19', 'COVID-19 update', 'COVID update'],
  ['!chess | (go):*', 'Chess and go', 'Go only'],
  ['100%_\\', '100% wool', '200% wool'],
  ['图书馆', '今天图书馆开放', '图画和书在馆里'],
  ['书', '今天图书馆开放', '今天食堂开放'],
  ['wifi', '图书馆WiFi升级', '图书馆升级'],
  ['ガイド', '新入生ｶﾞｲﾄﾞを配布', '新入生カイトを配布'],
  ['도서관', '도서관에서 만나요', '식당에서 만나요'],
  ['ห้องสมุด', 'วันนี้ห้องสมุดเปิด', 'วันนี้โรงอาหารเปิด'],
  ['🍕', 'Free🍕tonight', 'Free 🍔 tonight'],
])('%j finds %j and not %j', async (query, matchingText, otherText) => {
  const expectedPosts = [
    await insertText({ title: matchingText }),
    await insertText({ body: matchingText }),
  ];
  await insertText({ title: otherText, body: otherText });

  expect(await searchIds(query)).toEqual(getIds(expectedPosts));
});

test.each([1, 2, 3, 20])(
  'title matches come first, then newest first, in pages of %i',
  async (limit) => {
    const posts = [
      await insertText({ title: 'Chess club', body: 'chess club', createdAt: getTimeHoursAgo(50) }),
      await insertText({ title: 'Club for chess', createdAt: getTimeHoursAgo(5000) }),
      await insertText({ title: 'Chess', body: 'club', createdAt: getTimeHoursAgo(1) }),
      await insertText({ eventLocation: 'Chess club', createdAt: getTimeHoursAgo(2) }),
      await insertText({ body: 'chess club', createdAt: getTimeHoursAgo(3) }),
    ];

    expect(await searchIds('chess club', { limit })).toEqual(getIds(posts));
  },
);

test('matches are found on both sides of many posts that do not match', async () => {
  const posts = [];
  for (const ageHours of [1, 2, 3, 4, 20, 21, 22]) {
    posts.push(await insertText({ body: 'chess', createdAt: getTimeHoursAgo(ageHours) }));
  }
  await sql`insert into posts (author_id, title, body, category, created_at)
    select ${community.author.id}, ${FILLER}, ${FILLER}, 'news', ${getTimeHoursAgo(10)}
    from generate_series(1, 1600)`.execute(community.database);

  expect(await searchIds('chess', { limit: 2 })).toEqual(getIds(posts));
});

test('the category filter applies to title and body matches', async () => {
  const posts = [
    await insertText({ title: 'Chess', category: 'extra' }),
    await insertText({ body: 'Chess', category: 'extra' }),
  ];
  await insertText({ title: 'Chess', category: 'news' });
  await insertText({ body: 'Chess', category: 'event' });

  expect(await searchIds('chess', { category: 'extra' })).toEqual(getIds(posts));
});

test('results follow edits, hiding, restoring and deleting', async () => {
  const post = await insertText({ title: 'Chess' });
  await community.database.updateTable('posts').set({ title: 'Rowing' }).execute();
  expect(await searchIds('chess')).toEqual([]);

  for (const status of ['visible', 'hidden', 'visible', 'deleted']) {
    await setPostStatus(community, post, status);
    expect(await searchIds('rowing')).toEqual(status === 'visible' ? [post.id] : []);
  }
});

test.each(['ж', '书', '㌖'])('a body of 4,000 times %s is stored and found', async (character) => {
  const post = await insertText({ body: character.repeat(4000) });

  expect(await searchIds(character.repeat(120))).toEqual([post.id]);
});

test.each(["'", '\\', ':*', '()', '...'])('%j has no term and finds nothing', async (query) => {
  await insertText({ title: query });

  expect(await searchIds(query)).toEqual([]);
});

test('any text finds the post that holds it', async () => {
  const character = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(..." '\\&|!():*<->+#aÉ中"),
  );
  const checkSearch = async (text) => {
    const post = await insertText({ body: `x ${text}` });
    expect(await searchIds(`x ${text}`, { limit: 50 })).toContain(post.id);
  };

  await fc.assert(fc.asyncProperty(fc.string({ unit: character }), checkSearch), {
    seed: 20_270_107,
    numRuns: 100,
  });
});
