import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applySearchLanguage } from '../../src/features/search/search-language';
import { getIds, getTimeHoursAgo, setPostStatus } from '../feed/list-helpers';
import { setUpSearch } from './search-helpers';

const { community, searchIds, fetchResults, insertText } = setUpSearch();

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
  ['🇪🇸', 'Viva 🇪🇸', 'Heja 🇸🇪'],
  ['🇪🇸', '🇫🇷🇪🇸', '🇩🇪🇸🇪'],
  ['#freshers', 'Freshers fair', 'Careers fair'],
  ['the library', 'Library hours', 'The canteen'],
  ['hours of the library', 'Library hours', 'Hours of the canteen'],
  ['timetable', 'New time table', 'A table for your time'],
  ['often', 'We meet often', 'A group of ten'],
  ['t-shirt', 'Free T shirts', 'Free shirt'],
  ['wi-f', 'Faster wifi', 'Faster wine'],
  ['schluter', 'Dr Schlüter', 'Dr Schubert'],
  ['🍕', 'Free🍕tonight', 'Free 🍔 tonight'],
])('%j finds %j and not %j', async (query, matchingText, otherText) => {
  const expectedPosts = [
    await insertText({ title: matchingText }),
    await insertText({ body: matchingText }),
  ];
  await insertText({ title: otherText, body: otherText });

  expect(await searchIds(query)).toEqual(getIds(expectedPosts));
});

test.each([
  ['wifi', 'Wi-Fi'],
  ['wi fi', 'WiFi'],
  ['email', 'e-mail'],
  ['emails', 'e\u2011mail'],
  ['phd', 'Ph.D.'],
  ['usa', 'U.S.A.'],
  ['1000', '1,000'],
  ['10000', '10 000'],
  ['B214', 'B-214'],
  ['cs101', 'CS 101'],
  ['CS 101', 'CS101'],
  ['signup', 'Sign up'],
  ['scholarships', 'Scholarship'],
  ['libraries', 'library'],
  ['exams timetable', 'Exam timetable'],
  ['career fair', 'Careers fair'],
  ['student union', 'Students’ Union'],
  ["women's football", 'Womens football'],
  ['schlueter', 'Schlüter'],
  ['aarhus soeren', 'Århus Søren'],
  ['كتاب', 'کتاب'],
  ['علي ٢٠٢٧', 'علی 2027'],
])('%j and %j find each other', async (firstText, secondText) => {
  const posts = [
    await insertText({ title: `New ${firstText} here` }),
    await insertText({ body: `New ${secondText} here` }),
  ];
  await insertText({ title: 'New here' });

  for (const query of [firstText, secondText, `${firstText} new`, `${secondText} new`]) {
    expect(await searchIds(query), query).toEqual(getIds(posts));
  }
});

test('the language setting reindexes the posts, and an unknown one is rejected', async () => {
  const post = await insertText({ title: 'Die Vorlesung' });
  expect(await searchIds('der vorlesungen')).toEqual([]);

  await applySearchLanguage(community.database, 'german');
  const germanIds = await searchIds('der vorlesungen');
  await applySearchLanguage(community.database, 'english');

  expect(germanIds).toEqual([post.id]);
  await expect(applySearchLanguage(community.database, 'de')).rejects.toThrow(
    /SEARCH_LANGUAGE must be one of .*german.*, got "de"/,
  );
});

test.each([
  ['the libraries', 'Main library', 'The library\n\nand  its\tLibraries', [1, 4, 7]],
  ['wifi upg', 'Faster Wi-Fi', 'An upgrade, a\u00a0big upgrade', [1, 4, 6]],
  ['login', 'Help', 'In a hurry? Log in here', [5, 6]],
  ['schlueter', 'Talk', 'By ¨ Dr Schlüter', [5]],
  ['图书馆', 'Hours', '你好 今天图书馆开放', [3]],
])('names the words that %j matches', async (query, title, body, expectedIndexes) => {
  const post = await insertText({ title, body });

  expect((await fetchResults(query)).matchedWordIndexes).toEqual({ [post.id]: expectedIndexes });
});

test.each([1, 2, 3, 20])(
  'exact titles come first, then other titles, each newest first, in pages of %i',
  async (limit) => {
    const posts = [
      await insertText({ title: 'Chess club', body: 'chess club', createdAt: getTimeHoursAgo(50) }),
      await insertText({ title: 'Club for chess', createdAt: getTimeHoursAgo(5000) }),
      await insertText({ title: 'Chess clubs', createdAt: getTimeHoursAgo(4) }),
      await insertText({ title: 'Chess clubhouse', createdAt: getTimeHoursAgo(5) }),
      await insertText({ title: 'Chess', body: 'club', createdAt: getTimeHoursAgo(1) }),
      await insertText({ eventLocation: 'Chess club', createdAt: getTimeHoursAgo(2) }),
      await insertText({ body: 'chess club', createdAt: getTimeHoursAgo(3) }),
    ];

    expect(await searchIds('chess club', { limit })).toEqual(getIds(posts));
  },
);

test('every match is listed once and in order, whatever its age and the page size', async () => {
  const groupTexts = [
    { title: 'chess club' },
    { title: 'chess clubhouse' },
    { body: 'chess club' },
    { title: 'chess', body: 'no match' },
  ];
  const placement = fc.record({
    rank: fc.nat(3),
    ageHours: fc.oneof(fc.integer({ min: -30, max: 60 }), fc.nat(600), fc.nat(20_000)),
  });
  const checkOrder = async (placements, limit) => {
    await community.database.deleteFrom('posts').execute();
    const expectedIds = [];
    for (const { rank, ageHours } of placements.toSorted(
      (first, second) => first.rank - second.rank || first.ageHours - second.ageHours,
    )) {
      const post = await insertText({ ...groupTexts[rank], createdAt: getTimeHoursAgo(ageHours) });
      if (rank < 3) expectedIds.push(post.id);
    }
    expect(await searchIds('chess club', { limit })).toEqual(expectedIds);
  };

  const placements = fc.uniqueArray(placement, {
    selector: ({ ageHours }) => ageHours,
    minLength: 15,
  });
  await fc.assert(fc.asyncProperty(placements, fc.integer({ min: 1, max: 20 }), checkOrder), {
    seed: 20_270_108,
    numRuns: 20,
  });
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

test.each(['w', '7', 'ä', 'ж', '书', '㌖', 'ﷺ'])(
  'a body of 4,000 times %s is stored and found',
  async (character) => {
    const post = await insertText({ body: character.repeat(4000) });

    expect(await searchIds(character.repeat(120))).toEqual([post.id]);
  },
);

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
