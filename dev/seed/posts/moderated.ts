import type { SeedPost } from '../seed-post';

/** One post in each moderation state: hidden automatically, reported, hidden by a moderator. */
export const MODERATED_POSTS: SeedPost[] = [
  {
    title: 'Essays written overnight, low prices',
    paragraphs: [
      'Any subject, any length, top marks guaranteed. Message us now for a first-order discount.',
    ],
    author: 'essayHelper',
    ageHours: 0.7,
    likeCount: 0,
    reports: [
      { reason: 'spam' },
      { reason: 'spam' },
      { reason: 'spam' },
      { reason: 'spam' },
      { reason: 'other', note: 'Posted three times this week.' },
    ],
  },
  {
    title: 'All Monday lectures are cancelled',
    paragraphs: [
      'My flatmate’s friend heard it from someone who works in the Registry. Pass it on.',
    ],
    author: 'rumours',
    ageHours: 2.3,
    likeCount: 2,
    reports: [
      { reason: 'false_info', note: 'The timetable office says otherwise.' },
      { reason: 'false_info' },
    ],
  },
  {
    title: 'Two amplifiers, free to a good home',
    paragraphs: ['Both work, and one hums a little. Collect them from practice room 2.'],
    author: 'student',
    ageHours: 2 * 24,
    likeCount: 3,
    reports: [{ reason: 'other', note: 'I think these belong to the department.' }],
    hideReason: 'The Music office says these are still theirs. Please check with them first.',
  },
];
