import type { SeedPost } from '../seed-post';

export const PAST_EVENT_POSTS: SeedPost[] = [
  {
    title: 'Spring internship fair',
    paragraphs: [
      'Forty employers, CV checks on the hour and free profile photos all day.',
      'The first hour is a quiet one, with fewer people and no announcements. See who is coming at https://careers.example.edu/fair',
    ],
    author: 'careers',
    ageHours: 6 * 24,
    likeCount: 87,
    event: { start: { dayOffset: -2, time: '10:00' }, durationHours: 6, location: 'Sports Hall' },
  },
  {
    title: 'Lantern festival and night market',
    paragraphs: [
      'Food from 26 countries, all cooked by students, under five hundred paper lanterns.',
      'Make a lantern of your own from 17:00 and join the walk around the lake at 20:00. Families are welcome.',
    ],
    author: 'international',
    ageHours: 11 * 24,
    likeCount: 168,
    image: { name: 'lanterns', altText: 'A string of glowing red lanterns' },
    event: { start: { dayOffset: -5, time: '17:00' }, durationHours: 5, location: 'The Old Quad' },
    isLikedByStudent: true,
  },
  {
    title: 'One grandmaster against thirty of us',
    paragraphs: [
      'Our former captain is coming back to play thirty boards at once. Anyone who lasts forty moves gets a mug.',
      'All levels are welcome, and so are spectators.',
    ],
    author: 'chess',
    ageHours: 14 * 24,
    likeCount: 31,
    image: { name: 'chess', altText: 'A black rook and a white pawn on a chessboard' },
    event: {
      start: { dayOffset: -9, time: '14:00' },
      durationHours: 4,
      location: 'Senior Common Room',
    },
  },
  {
    title: 'Three Minute Thesis final',
    paragraphs: [
      'Twelve doctoral students explain years of work with one slide and three minutes each. Topics run from octopus sleep to medieval tax fraud.',
    ],
    author: 'research',
    ageHours: 19 * 24,
    likeCount: 49,
    event: { start: { dayOffset: -13, time: '18:00' }, durationHours: 2, location: 'Great Hall' },
  },
  {
    title: 'Repair café: don’t bin it, bring it',
    paragraphs: [
      'Engineering students with soldering irons will try to save your lamp, headphones or toaster. Last time we fixed 47 things out of 60.',
    ],
    author: 'jonas',
    ageHours: 26 * 24,
    likeCount: 42,
    event: {
      start: { dayOffset: -20, time: '11:00' },
      durationHours: 4,
      location: 'Makerspace, Workshop B',
    },
  },
  {
    title: 'Twelfth Night, in the cloisters',
    paragraphs: [
      'Ninety minutes, no interval, and a shipwreck staged with two bedsheets. Bring a cushion, because the seats are 600 years old.',
      'If it rains, we carry on. It is in the script.',
    ],
    author: 'tomasz',
    ageHours: 23 * 24,
    likeCount: 66,
    event: {
      start: { dayOffset: -16, time: '19:00' },
      durationHours: 1.5,
      location: 'Old College cloisters',
    },
  },
  {
    title: 'Learn CPR in your lunch hour',
    paragraphs: [
      'Medical students will teach you chest compressions and show you how to use a defibrillator. There are nine on campus: do you know your nearest?',
    ],
    author: 'amira',
    ageHours: 8 * 24,
    likeCount: 39,
    event: {
      start: { dayOffset: -4, time: '13:00' },
      durationHours: 1,
      location: 'Union, Meeting Room 3',
    },
  },
  {
    title: 'Staff against students: the annual quiz',
    paragraphs: [
      'The staff have won three years running, mostly on the music round. Teams of up to six, and phones go in the bucket.',
    ],
    author: 'meiLin',
    ageHours: 29 * 24,
    likeCount: 54,
    event: { start: { dayOffset: -24, time: '19:30' }, location: 'The Cellar Bar' },
  },
  {
    title: 'Ask the Vice-Chancellor anything',
    paragraphs: [
      'An hour of open questions on rents, feedback and whatever else you bring. No questions are shared in advance.',
      'If you can’t come, send yours to union@example.edu and we will read it out.',
    ],
    author: 'union',
    ageHours: 32 * 24,
    likeCount: 28,
    event: { start: { dayOffset: -27, time: '17:30' }, durationHours: 1, location: 'Great Hall' },
  },
  {
    title: 'Clubs and societies fair',
    paragraphs: [
      'Two hundred stalls, from archery to Zumba. Most clubs run a free first session, so sign up for more than you think you should.',
    ],
    author: 'union',
    ageHours: 41 * 24,
    likeCount: 94,
    event: { start: { dayOffset: -35, time: '10:00' }, location: 'Union Lawn' },
  },
];
