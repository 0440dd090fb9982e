export const publishingMigration = `
create table idempotency_keys (
  author_id uuid not null,
  key text not null,
  content_hash bytea not null,
  post_id uuid not null unique references posts on delete cascade,
  primary key (author_id, key)
);

create table push_tokens (
  token text primary key,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null unique references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  updated_at timestamptz not null default now()
);
create index push_tokens_by_user on push_tokens (user_id);
`;
