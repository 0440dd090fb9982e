import type { SeedPost } from '../seed-post';

/** Events that are upcoming, ongoing or on today. */
export const CURRENT_EVENT_POSTS: SeedPost[] = [
  {
    title: 'Winter jazz night',
    paragraphs: [
      'Three student bands, one long evening. Entry is free and the doors open at 19:00.\nBring an instrument for the open jam.',
    ],
    author: 'jazz',
    ageHours: 3,
    likeCount: 29,
    image: { name: 'record', altText: 'A vinyl record on an orange background' },
    event: { start: { dayOffset: 8, time: '19:30' }, durationHours: 3.5, location: 'Union Hall' },
    isEdited: true,
    isBookmarkedByStudent: true,
  },
  {
    title: '24-hour charity relay',
    paragraphs: [
      'Run one lap or twenty. Teams can still sign up at the tent by the finish line.',
      'The baton has to keep moving for a full day, and every lap raises money for the children’s hospital. We are shortest of runners between 03:00 and 05:00, which is also when the pancakes come out.',
      'Follow the lap count at https://union.example.edu/relay',
    ],
    author: 'running',
    ageHours: 17,
    likeCount: 212,
    image: { name: 'track', altText: 'Three runners on the bend of a red track, seen from above' },
    event: { start: { hourOffset: -6 }, durationHours: 24, location: 'Athletics track' },
    isLikedByStudent: true,
  },
  {
    title: 'Open night at the observatory',
    paragraphs: [
      'The forecast is clear, so we are opening the dome. Come and look through a telescope built in 1911.',
      'There are 84 steps and no heating. Bring a coat, and we will bring the hot chocolate. A second telescope on the lawn has step-free access.',
    ],
    author: 'astronomy',
    ageHours: 4,
    likeCount: 34,
    image: { name: 'observatory', altText: 'An observatory dome under stars and a ringed planet' },
    event: {
      start: { dayOffset: 0, time: '21:00' },
      durationHours: 3,
      location: 'Hill Observatory',
    },
  },
  {
    title: 'Plant swap and repotting clinic',
    paragraphs: [
      'Bring a cutting and take a cutting. If you have nothing to swap, we have sixty spider plants that need homes.',
      'Ailing plants are welcome too. Compost and pots are free.',
    ],
    author: 'greenCampus',
    ageHours: 15 * 24,
    likeCount: 52,
    image: { name: 'plants', altText: 'Three potted plants in an arched window' },
    event: { start: { dayOffset: 0, time: '12:00' }, durationHours: 5, location: 'The Glasshouse' },
  },
  {
    title: '48 Hour Film Fest: the screening',
    paragraphs: [
      'Fourteen teams had one weekend, one line of dialogue and a rubber duck. Come and see what they made.',
      'No film is longer than five minutes, and the audience picks the winner. Seats are free, but last year they went in a day: https://film.example.edu/48',
    ],
    author: 'film',
    ageHours: 11,
    likeCount: 56,
    image: {
      name: 'film-poster',
      altText:
        'Poster with a film reel: 48 Hour Film Fest. 14 films, one weekend. Arts Cinema, free entry.',
    },
    event: { start: { dayOffset: 5, time: '18:30' }, durationHours: 2.5, location: 'Arts Cinema' },
  },
  {
    title: 'Hack the Campus',
    paragraphs: [
      'Twenty-four hours to build something that makes life here better. Last year’s winner tells you which washing machines are free.',
      'You don’t need to code: every team needs someone who can draw, write or ask good questions. We form teams in the first hour.',
      '10:00 Welcome and team forming\n13:00 Beginners’ workshop\n19:00 Pizza\n09:00 Demos and prizes',
      'Sign up at https://hack.example.edu',
    ],
    author: 'computing',
    ageHours: 30,
    likeCount: 77,
    image: { name: 'laptop', altText: 'A laptop showing colourful lines of code' },
    event: {
      start: { dayOffset: 12, time: '10:00' },
      durationHours: 24,
      location: 'Engineering Atrium',
    },
    isBookmarkedByStudent: true,
  },
  {
    title: 'Work in Progress: the second-year show',
    paragraphs: [
      'Thirty-one of us have hung the things we haven’t finished yet. There are pencils by the door, so tell us what you would do next.',
      'Open every day from 10:00 to 18:00.',
    ],
    author: 'ines',
    ageHours: 4 * 24,
    likeCount: 44,
    image: { name: 'gallery', altText: 'Three abstract prints on a gallery wall' },
    event: {
      start: { dayOffset: -2, time: '10:00' },
      durationHours: 224,
      location: 'Foundry Gallery',
    },
  },
  {
    title: 'Public lecture: who owns the Moon?',
    paragraphs: [
      'Professor Helen Achterberg explains what a treaty from 1967 has to say about mining in space. No law background needed.',
      'Forty minutes, then questions. The talk has live captions.',
    ],
    author: 'kwame',
    ageHours: 22,
    likeCount: 19,
    event: {
      start: { dayOffset: 2, time: '17:15' },
      durationHours: 1.25,
      location: 'Law Building, Theatre 2',
    },
  },
  {
    title: 'Sunrise walk up Beacon Ridge',
    paragraphs: [
      'Nine kilometres, one steep part, and breakfast at the top. We go at the pace of the slowest walker.',
      'The minibus has sixteen seats. We lend boots, torches and waterproofs: send your size to hiking@example.edu.',
    ],
    author: 'hiking',
    ageHours: 2 * 24,
    likeCount: 63,
    image: { name: 'mountains', altText: 'The sun rising behind a snow-capped mountain' },
    event: {
      start: { dayOffset: 3, time: '05:30' },
      durationHours: 6,
      location: 'Meet at the West Gate',
    },
  },
  {
    title: 'Open mic: first-timers go first',
    paragraphs: [
      'Five minutes each for songs, poems or stand-up, in front of the kindest crowd on campus. Put your name down at the bar.',
    ],
    author: 'union',
    ageHours: 3 * 24,
    likeCount: 27,
    image: { name: 'stage', altText: 'A microphone in a spotlight between red curtains' },
    event: { start: { dayOffset: 1, time: '20:00' }, location: 'The Cellar Bar' },
  },
  {
    title: 'Therapy dogs are coming back',
    paragraphs: [
      'Biscuit, Juno and four of their colleagues will be here to take your mind off revision. Drop in for fifteen minutes: no booking needed.',
    ],
    author: 'wellbeing',
    ageHours: 36,
    likeCount: 102,
    event: { start: { dayOffset: 4, time: '12:00' }, durationHours: 3, location: 'Garden House' },
  },
  {
    title: 'Give blood between lectures',
    paragraphs: [
      'The donor van is back, with 120 appointments. It takes under an hour, including the biscuits.',
      'Eat first, drink plenty of water and bring photo ID. Book at https://medicine.example.edu/donate',
    ],
    author: 'amira',
    ageHours: 5 * 24,
    likeCount: 35,
    event: {
      start: { dayOffset: 6, time: '09:00' },
      durationHours: 7,
      location: 'Medical School car park',
    },
  },
];
