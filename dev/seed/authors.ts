import { TEST_LOGINS } from '../test-logins';

export interface SeedAuthor {
  email: string;
  displayName: string;
  faculty: string | null;
  isModerator?: boolean;
}

function createAuthor(displayName: string, faculty: string | null = null): SeedAuthor {
  const localPart = displayName.toLowerCase().replaceAll(' ', '.');
  return { email: `${localPart}@example.edu`, displayName, faculty };
}

export const AUTHORS = {
  student: { ...createAuthor('Robin Hale', 'Faculty of Music'), email: TEST_LOGINS.student },
  moderator: {
    ...createAuthor('Dana Whitlock', 'Student Union'),
    email: TEST_LOGINS.moderator,
    isModerator: true,
  },

  careers: createAuthor('Careers Office'),
  dining: createAuthor('Campus Dining'),
  estates: createAuthor('Estates and Transport'),
  itServices: createAuthor('IT Services'),
  library: createAuthor('Library Services'),
  registry: createAuthor('Academic Registry'),
  research: createAuthor('Research Office'),
  sport: createAuthor('University Sport'),
  union: createAuthor('Student Union'),
  wellbeing: createAuthor('Student Wellbeing'),

  astronomy: createAuthor('Astronomy Society', 'School of Physics'),
  boatClub: createAuthor('Boat Club'),
  chemistry: createAuthor('Chemistry Society', 'Faculty of Science'),
  chess: createAuthor('Chess Club'),
  computing: createAuthor('Computing Society', 'School of Computer Science'),
  film: createAuthor('Film Society', 'Faculty of Arts'),
  greenCampus: createAuthor('Green Campus'),
  hiking: createAuthor('Hiking Club'),
  international: createAuthor('International Society'),
  jazz: createAuthor('Jazz Society', 'Faculty of Music'),
  running: createAuthor('Running Club'),

  amira: createAuthor('Amira Haddad', 'School of Medicine'),
  ines: createAuthor('Ines Carvalho', 'School of Art and Design'),
  jonas: createAuthor('Jonas Lindqvist', 'Faculty of Engineering'),
  kwame: createAuthor('Kwame Boateng', 'Faculty of Law'),
  meiLin: createAuthor('Mei Lin Tan', 'School of Mathematics'),
  tomasz: createAuthor('Tomasz Wrona', 'Department of History'),

  essayHelper: createAuthor('Essay Helper'),
  rumours: createAuthor('Campus Rumours'),
} satisfies Record<string, SeedAuthor>;
