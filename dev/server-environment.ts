/** Server configuration of the example community, shared by development, tests and benchmarks. */
export const EXAMPLE_ENVIRONMENT = {
  MAIL_FROM: 'Quadwire <quadwire@example.edu>',
  ALLOWED_EMAIL_DOMAINS: 'example.edu',
  AUTH_SECRET: 'development-secret-that-protects-no-real-data',
  PUBLIC_URL: 'https://news.example.edu',
  COMMUNITY_NAME: 'Example University',
  CONTACT_EMAIL: 'help@example.edu',
};
