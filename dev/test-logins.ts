/** Seeded accounts. They sign in like any member, with a code from the development mail server. */
export const TEST_LOGINS = {
  student: 'student@example.edu',
  moderator: 'moderator@example.edu',
};
