import { TEST_LOGINS } from '../test-logins';

export interface SeedAuthor {
  email: string;
  displayName: string;
  faculty: string | null;
  isModerator?: boolean;
  verifiedAt?: Date;
}

function createAuthor(displayName: string, faculty: string | null = null): SeedAuthor {
  const localPart = displayName.toLowerCase().replaceAll(' ', '.');
  return { email: `${localPart}@example.edu`, displayName, faculty };
}

function createVerifiedAuthor(displayName: string, faculty?: string): SeedAuthor {
  return { ...createAuthor(displayName, faculty), verifiedAt: new Date() };
}

export const AUTHORS = {
  student: { ...createAuthor('Robin Hale', 'Faculty of Music'), email: TEST_LOGINS.student },
  moderator: {
    ...createAuthor('Dana Whitlock', 'Student Union'),
    email: TEST_LOGINS.moderator,
    isModerator: true,
  },

  careers: createVerifiedAuthor('Careers Office'),
  dining: createVerifiedAuthor('Campus Dining'),
  estates: createVerifiedAuthor('Estates and Transport'),
  itServices: createVerifiedAuthor('IT Services'),
  library: createVerifiedAuthor('Library Services'),
  registry: createVerifiedAuthor('Academic Registry'),
  research: createVerifiedAuthor('Research Office'),
  sport: createVerifiedAuthor('University Sport'),
  union: createVerifiedAuthor('Student Union'),
  wellbeing: createVerifiedAuthor('Student Wellbeing'),

  astronomy: createVerifiedAuthor('Astronomy Society', 'School of Physics'),
  boatClub: createVerifiedAuthor('Boat Club'),
  chemistry: createVerifiedAuthor('Chemistry Society', 'Faculty of Science'),
  chess: createAuthor('Chess Club'),
  computing: createVerifiedAuthor('Computing Society', 'School of Computer Science'),
  film: createVerifiedAuthor('Film Society', 'Faculty of Arts'),
  greenCampus: createAuthor('Green Campus'),
  hiking: createAuthor('Hiking Club'),
  international: createVerifiedAuthor('International Society'),
  jazz: createVerifiedAuthor('Jazz Society', 'Faculty of Music'),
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
