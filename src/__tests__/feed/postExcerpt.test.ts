import { buildRowText } from '../../utils/postExcerpt';

const filler = 'Nothing of interest stands here. '.repeat(20);
const buildExcerpt = (body, match) => buildRowText({ title: 'A title', body }, match).excerpt;

test('an excerpt is one line with shortened links', () => {
  expect(buildExcerpt('Book\n\nat https://rooms.example.edu/library/floor-2/room-14.')).toEqual([
    'Book at rooms.example.edu/library/floor-2/ro….',
  ]);
});

test('a result emphasizes the matched words of the title and the body', () => {
  const post = { title: 'Faster “Wi-Fi”', body: 'The wifi, at last' };
  expect(buildRowText(post, { query: 'wifi', wordIndexes: [1, 3] })).toEqual({
    title: ['Faster “', 'Wi-Fi', '”'],
    excerpt: ['The ', 'wifi', ', at last'],
  });
});

test('a result starts shortly before the passage with the most matches', () => {
  const body = `Exam news. ${filler}The exam timetable is out.`;
  expect(buildExcerpt(body, { query: 'exam timetable', wordIndexes: [2, 105, 106] })).toEqual([
    '…stands here. The ',
    'exam',
    ' ',
    'timetable',
    ' is out.',
  ]);
});

test('a result in a script without spaces emphasizes the typed part', () => {
  const body = `${'今天天气很好。'.repeat(20)}图书馆开放`;
  expect(buildExcerpt(body, { query: '图书馆', wordIndexes: [2] })).toEqual([
    '…很好。今天天气很好。',
    '图书馆',
    '开放',
  ]);
});

test('a result that matched outside its body shows the start of the body', () => {
  expect(buildExcerpt('Two words', { query: 'hall', wordIndexes: [0, 4] })).toEqual(['Two words']);
});
