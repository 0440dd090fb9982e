export const accountsMigration = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text check (char_length(display_name) between 2 and 40),
  faculty text check (char_length(faculty) <= 60),
  is_moderator boolean not null default false,
  notify_events boolean not null default false,
  rules_accepted_at timestamptz,
  suspended_until timestamptz(3),
  suspension_reason text,
  created_at timestamptz(3) not null default now()
);
create index users_moderators on users (id) where is_moderator;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);
create index sessions_by_user on sessions (user_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id);

create table rate_limits (
  key text primary key,
  hit_times timestamptz[] not null,
  expires_at timestamptz not null
);
`;
