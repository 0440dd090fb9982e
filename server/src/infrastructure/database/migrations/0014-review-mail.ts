export const reviewMailMigration = `
alter table users add column review_mail_sent_at timestamptz(3);
`;
