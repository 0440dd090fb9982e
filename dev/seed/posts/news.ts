import type { SeedPost } from '../seed-post';

export const NEWS_POSTS: SeedPost[] = [
  {
    title: 'Main Library stays open all night through exams',
    paragraphs: [
      'From Monday, floors one to three are open around the clock. Bring your campus card after 22:00.',
      'You asked for this in last term’s survey, more than 1,900 times. The help desk closes at midnight, but the self-service machines, printers and laptop lockers keep working, and there is free tea in the foyer until 06:00.',
      'Floor three stays silent. Desks left empty for more than 45 minutes will be cleared, so that everyone gets a seat. If you leave late, Security will walk you to any hall on campus: just ask at the gate.',
      'See how many seats are free before you set out: https://library.example.edu/seats',
    ],
    author: 'library',
    ageHours: 2,
    likeCount: 128,
    image: { name: 'library', altText: 'The library at dusk, with every window lit' },
    isLikedByStudent: true,
  },
  {
    title: 'The night bus is free with your campus card',
    paragraphs: [
      'The N4 now runs every 20 minutes from 23:00 to 04:00, between the station, the Union and all six halls.',
      'Show your card to the driver. The trial lasts until the end of the academic year, and it stays if enough people ride it. Timetable: https://travel.example.edu/n4',
    ],
    author: 'estates',
    ageHours: 5,
    likeCount: 47,
    image: { name: 'night-bus', altText: 'A red bus passing city buildings under a crescent moon' },
    isBookmarkedByStudent: true,
  },
  {
    title: 'A noodle bar opens in the North Refectory',
    paragraphs: [
      'Four broths, two of them vegan, and a bowl costs the same as a sandwich. Open 11:30 to 20:00.',
      'The menu was picked by 300 students at last month’s tasting. Allergen cards are on the counter, and a second helping of broth is free.',
    ],
    author: 'dining',
    ageHours: 1.2,
    likeCount: 13,
    image: { name: 'noodles', altText: 'Chopsticks lifting noodles from a bowl' },
  },
  {
    title: 'Women’s eight wins the regatta by half a length',
    paragraphs: [
      'Third at the bridge, level at the boathouse, and ahead for only the last ten strokes. It is our first win in eleven years.',
      'Five of the crew had never sat in a boat before they came here. Thank you to everyone who ran the towpath shouting: we heard you.',
    ],
    author: 'boatClub',
    ageHours: 27,
    likeCount: 186,
    image: { name: 'rowing', altText: 'A rowing eight on blue water, seen from above' },
    isLikedByStudent: true,
  },
  {
    title: 'Exam timetables are out',
    paragraphs: [
      'Your personal timetable, with rooms and seat numbers, is on the student portal: https://portal.example.edu/exams',
      'If two papers clash, or an agreed adjustment is missing, write to exams@example.edu within five working days.',
    ],
    author: 'registry',
    ageHours: 9,
    likeCount: 41,
    isEdited: true,
    isBookmarkedByStudent: true,
  },
  {
    title: 'Chemists turn coffee grounds into a water filter',
    paragraphs: [
      'A team in the Faculty of Science has made a filter that removes 94% of lead from water, using grounds from the campus cafés.',
      'The grounds are dried, baked without oxygen and pressed into discs about the size of a biscuit. In the lab, one disc treated forty litres before it had to be replaced.',
      'The idea began as a third-year project. “We only used coffee because the café downstairs gave it to us for nothing,” says Leila Nasser, now a doctoral student and the paper’s first author.',
      'Field trials start next year. The paper is free to read at https://research.example.edu/coffee-filter',
    ],
    author: 'research',
    ageHours: 2 * 24,
    likeCount: 97,
    image: { name: 'flasks', altText: 'A bubbling flask between two test tubes' },
  },
  {
    title: 'Wi-Fi in East Halls is fixed',
    paragraphs: [
      'A failed switch was dropping connections every few minutes in blocks C to F. We have replaced it and added twelve access points.',
      'Still having trouble? Forget the network and join it again, then tell us at helpdesk@example.edu.',
    ],
    author: 'itServices',
    ageHours: 13,
    likeCount: 22,
  },
  {
    title: 'Hall rents frozen for next year',
    paragraphs: [
      'After four months of talks, the University Council has agreed not to raise the rent of any room in university halls.',
      'What was agreed:\n• No increase for new or returning residents\n• Laundry included in the rent\n• Monthly payments at no extra cost',
      'More than 4,000 of you signed the petition, and sixty sat through a three-hour Council meeting. This one is yours.',
    ],
    author: 'union',
    ageHours: 3 * 24,
    likeCount: 204,
    isLikedByStudent: true,
  },
  {
    title: 'The Sports Hall now runs on sunlight',
    paragraphs: [
      'The last of 640 solar panels went on the roof this week. Over a year they will make more power than the building uses.',
      'A screen in the foyer shows the output live. Engineering is next.',
    ],
    author: 'greenCampus',
    ageHours: 4 * 24,
    likeCount: 73,
    image: { name: 'solar-roof', altText: 'A solar panel on a red roof under the sun' },
  },
  {
    title: 'Same-day counselling appointments',
    paragraphs: [
      'We now keep twelve half-hour appointments free each weekday. Booking opens at 08:30, and you don’t need a referral or a reason.',
      'Come to Garden House, or book a call at https://wellbeing.example.edu/today',
    ],
    author: 'wellbeing',
    ageHours: 5 * 24,
    likeCount: 88,
  },
  {
    title: 'The pool reopens, two degrees warmer',
    paragraphs: [
      'New tiles, new showers and a lift at the shallow end. Lanes open at 06:30, and the first week is free for everyone.',
      'Adult beginners’ lessons start next month, in groups of six.',
    ],
    author: 'sport',
    ageHours: 7 * 24,
    likeCount: 59,
    image: { name: 'pool', altText: 'A red and white ring floating between swimming lanes' },
  },
  {
    title: 'Big band reaches the national final',
    paragraphs: [
      'Eighteen players, three pieces and a very long coach ride home.',
      'The judges called our trombones “fearless”, which we have decided was a compliment. The final is in six weeks, and there will be a supporters’ coach.',
    ],
    author: 'student',
    ageHours: 9 * 24,
    likeCount: 143,
  },
  {
    title: 'Two hundred covered bike spaces by the West Gate',
    paragraphs: [
      'The new shelter is lit all night and opens with your campus card. It has a pump, a repair stand and eight bays for cargo bikes.',
      'Bikes left on the old railings will be tagged for two weeks, then moved to the Security lodge.',
    ],
    author: 'estates',
    ageHours: 12 * 24,
    likeCount: 46,
    image: { name: 'bicycle', altText: 'A red bicycle on a green cycle lane' },
  },
  {
    title: 'Paid research placements: applications open',
    paragraphs: [
      'Eighty undergraduates will spend eight paid weeks in a research group during the long vacation. Every faculty has projects, and none needs experience.',
      'Choose up to three at https://research.example.edu/placements',
    ],
    author: 'research',
    ageHours: 16 * 24,
    likeCount: 38,
  },
  {
    title: 'Campus bees deliver their first 90 jars',
    paragraphs: [
      'The four hives behind Biology have had a good year. The honey tastes of the lime trees along University Avenue.',
      'Jars are in the Union shop, one per person, and the money buys a fifth hive.',
    ],
    author: 'greenCampus',
    ageHours: 21 * 24,
    likeCount: 112,
    image: { name: 'honeycomb', altText: 'A smiling bee in front of a honeycomb' },
  },
  {
    title: 'Record turnout in the Union elections',
    paragraphs: [
      'More than 9,000 of you voted, which is 41% of all students. The presidency went to a fourth round and was decided by 63 votes.',
      'Every count is published at https://union.example.edu/results',
    ],
    author: 'union',
    ageHours: 34 * 24,
    likeCount: 81,
  },
  {
    title: 'No more fines for late books',
    paragraphs: [
      'Loans now renew themselves until someone else asks for the book, and all old fines have been cancelled.',
      'If something has been under your bed since first year, bring it back. We will only be pleased to see it.',
    ],
    author: 'library',
    ageHours: 48 * 24,
    likeCount: 231,
  },
];
