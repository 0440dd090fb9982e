export const deletedAccountSessionsMigration = `
create table deleted_account_sessions (
  token_hash bytea primary key,
  deleted_at timestamptz not null default now()
);
`;
