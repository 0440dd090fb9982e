export const signInMigration = `
-- A code that an earlier release mailed has no backup code and no network.
alter table sign_in_codes
  add backup_code_hash text,
  add network_hash text,
  add created_at timestamptz not null default now(),
  add is_used boolean not null default false,
  -- True while the request counts against the limits, which it does until it ends in a sign-in.
  add is_counted boolean not null default false;
alter table sign_in_codes alter is_counted set default true;
create index sign_in_codes_counted on sign_in_codes (created_at) include (network_hash)
  where is_counted;

-- The total limit keeps this table small enough to need no index.
create table sign_in_guesses (
  email_hash text not null,
  network_hash text not null,
  client_hash text not null,
  -- The number of valid codes that the guess was compared with.
  code_count integer not null check (code_count > 0),
  created_at timestamptz not null default now()
);
`;
