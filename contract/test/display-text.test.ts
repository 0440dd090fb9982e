import { expect, test } from 'vitest';

import { formatDisplayText } from '../src';

test.each([
  ['Ada\u202e Byron\u2067', 'Ada Byron'],
  [`Z${'\u0336\u0301'.repeat(50)}algo`, 'Z\u0336\u0301\u0336\u0301algo'],
  [`ก${'\u0e49\u200d'.repeat(50)}`, 'ก\u0e49\u200d\u0e49\u200d'],
  [`One${'\n'.repeat(300)}Two`, 'One\n\nTwo'],
  [`One${'\n \u200b\u2800'.repeat(300)}\n  Two`, 'One\n\n  Two'],
])('case %# is shown as it is expected', (text, expectedText) => {
  expect(formatDisplayText(text)).toBe(expectedText);
});

test.each(['👨‍👩‍👧 🏳️‍🌈 1️⃣ 🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'می\u200cخواهم', 'שָּׁ֣לוֹם', 'བསྒྲུབས', 'Việt\n\nNam\nnews'])(
  '%j is shown unchanged',
  (text) => {
    expect(formatDisplayText(text)).toBe(text);
  },
);
