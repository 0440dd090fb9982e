import type { SeedPost } from '../seed-post';

export const EXTRA_POSTS: SeedPost[] = [
  {
    title: 'Found: keys with a green lanyard',
    paragraphs: ['They were on the bench outside Chemistry. I left them at the front desk.'],
    author: 'chemistry',
    ageHours: 0.42,
    likeCount: 9,
  },
  {
    title: 'The library cat has chosen my books',
    paragraphs: [
      'Marmalade has been asleep on my dissertation reading for two hours. I have written to my supervisor to explain.',
      'For anyone new: he lives at the porter’s lodge and has been fed, whatever he tells you.',
    ],
    author: 'tomasz',
    ageHours: 2.95,
    likeCount: 28,
    image: { name: 'cat', altText: 'A ginger cat dozing on two books' },
  },
  {
    title: 'Anyone else stuck on Linear Algebra II?',
    paragraphs: [
      'Three of us work through past papers most afternoons in group room 2.14. There is a whiteboard and room for three more.',
    ],
    author: 'meiLin',
    ageHours: 0.15,
    likeCount: 6,
  },
  {
    title: 'I tried every flat white on campus',
    paragraphs: [
      'Nine cafés, two weeks, and not much sleep. The winner is in a building most of you have never entered.',
      '1. The hatch in Geology. Cheapest, too.\n2. Foundry Gallery. Lovely, but bring something to read.\n3. The cart by the West Gate. He remembers your name.',
      'Last place goes to the machine in the Law basement, which gave me soup.',
    ],
    author: 'kwame',
    ageHours: 20,
    likeCount: 91,
    image: { name: 'coffee', altText: 'A cup of coffee with a heart in the foam' },
    isBookmarkedByStudent: true,
  },
  {
    title: 'Thank you to whoever handed in my laptop',
    paragraphs: [
      'I left it on the number 12 bus with four years of notes on it. It got to the Security lodge before I did.',
      'You didn’t leave a name. I owe you lunch, and yes, I have now made a backup.',
    ],
    author: 'amira',
    ageHours: 8,
    likeCount: 58,
  },
  {
    title: 'Room free in a house of four',
    paragraphs: [
      'Ten minutes by bike from campus, available from next month. It has a desk, a big window and a view of someone else’s apple tree.',
      'We are two engineers and a nurse, and we cook together once a week. Write to jonas.lindqvist@example.edu.',
    ],
    author: 'jonas',
    ageHours: 15,
    likeCount: 7,
  },
  {
    title: 'Swap: my Portuguese for your Mandarin',
    paragraphs: [
      'Olá! I am going on exchange next year, and so far I can say 你好 and 谢谢. Half an hour in each language, once a week, and the coffee is on me.',
    ],
    author: 'ines',
    ageHours: 28,
    likeCount: 14,
  },
  {
    title: 'Five quiet places to work when the library is full',
    paragraphs: [
      'After three years of looking, I am graduating and can finally give these away.',
      '• The map room, top floor of Geography\n• The Music foyer, before 11:00\n• The Glasshouse, which has two sockets behind the ferns\n• Any seminar room with a green light on the door\n• The Divinity reading room, where I have never seen another person',
      'Look after them.',
    ],
    author: 'meiLin',
    ageHours: 2 * 24,
    likeCount: 119,
    isLikedByStudent: true,
    isBookmarkedByStudent: true,
  },
  {
    title: 'Bass player wanted',
    paragraphs: [
      'We play soul and funk, rehearse once a week and have two gigs booked. Owning a bass matters more than being good at it.',
    ],
    author: 'student',
    ageHours: 3 * 24,
    likeCount: 11,
  },
  {
    title: 'Volunteers needed for a sleep study',
    paragraphs: [
      'Wear a wristband for two weeks and keep a short diary. You get a book voucher and a chart of your own sleep.',
      'The study has ethics approval. Details: https://medicine.example.edu/sleep',
    ],
    author: 'amira',
    ageHours: 4 * 24,
    likeCount: 23,
  },
  {
    title: 'The geese are back on the lake path',
    paragraphs: [
      'There are seven, and they do not give way. We have moved our morning route to the far side of the boathouse, and suggest you do the same.',
    ],
    author: 'running',
    ageHours: 6 * 24,
    likeCount: 76,
  },
  {
    title: 'Lab coats and goggles, free to first-years',
    paragraphs: [
      'Last year’s graduates left us forty coats, washed and mostly white. Help yourself from the box outside Teaching Lab 1.',
    ],
    author: 'chemistry',
    ageHours: 8 * 24,
    likeCount: 33,
  },
  {
    title: 'Why the clock tower is four minutes fast',
    paragraphs: [
      'I found the answer in the archives while looking for something else. It is on purpose, and has been since 1926.',
      'The Bursar, tired of students arriving late from the station, had the hands moved forward “until punctuality improves”. The order was to be reviewed after one term.',
      'I have read the minutes of every meeting since. Nobody has reviewed it.',
    ],
    author: 'tomasz',
    ageHours: 10 * 24,
    likeCount: 134,
  },
  {
    title: 'Lost: a blue scarf, hand-knitted',
    paragraphs: [
      'Last seen in Theatre 2. My grandmother made it, and she is visiting soon.',
      'Update: found, on the statue of the founder. Thank you, whoever thought he looked cold.',
    ],
    author: 'kwame',
    ageHours: 13 * 24,
    likeCount: 16,
    isEdited: true,
  },
  {
    title: 'Portrait sitters wanted, no talent required',
    paragraphs: [
      'I need to draw fifty faces by the end of term, and have run out of friends. Sit still for twenty minutes and you keep a print.',
    ],
    author: 'ines',
    ageHours: 5 * 24,
    likeCount: 18,
  },
  {
    title: 'Selling: first-year calculus textbooks',
    paragraphs: [
      'Three books for half the price of one. There are pencil notes in the margins, and most of them are correct.',
    ],
    author: 'meiLin',
    ageHours: 24 * 24,
    likeCount: 5,
  },
  {
    title: 'The community fridge needs jars',
    paragraphs: [
      'We get soup from the refectory every evening and have nothing to put it in. Clean jars with lids can go in the crate by the Union’s side door.',
    ],
    author: 'greenCampus',
    ageHours: 18 * 24,
    likeCount: 21,
  },
  {
    title: 'What I wish I had known in first year',
    paragraphs: [
      'Office hours are not a punishment. Lecturers sit there alone, hoping that someone will come.',
      'Never buy a textbook before week three. Join one club that has nothing to do with your degree. And everyone who looks as if they know where they are going is also looking for room B12.',
    ],
    author: 'jonas',
    ageHours: 38 * 24,
    likeCount: 157,
  },
];
