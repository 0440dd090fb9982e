import { joinLastWords } from '../../utils/lineBreaks';

test.each([
  [
    'No posts yet — be the first to share news',
    1,
    'No posts yet — be the first to share\u00A0news',
  ],
  ['Loading', 1, 'Loading'],
  [
    'No results for “interdisciplinary symposium”',
    1,
    'No results for “interdisciplinary symposium”',
  ],
  ['No upcoming events', 1, 'No upcoming\u00A0events'],
  ['No upcoming events', 2, 'No upcoming events'],
])('joinLastWords(%j, %d) returns %j', (text, fontScale, expectedText) => {
  expect(joinLastWords(text, fontScale)).toBe(expectedText);
});
