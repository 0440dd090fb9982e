export const sourcesMigration = `
-- An imported item can have a short title and no body. The API holds members to the minimums.
alter table posts
  drop constraint posts_check1,
  drop constraint posts_check2,
  add constraint posts_title_length
    check (status = 'deleted' or char_length(title) between 1 and 120),
  add constraint posts_body_length check (char_length(body) <= 5000);

create table sources (
  id integer generated always as identity primary key,
  author_id uuid not null unique references users on delete cascade,
  -- Null once the source is removed. The row remains, so adding it again duplicates no post.
  url text,
  url_hash text not null unique,
  category text not null check (category in ('news', 'event', 'extra')),
  -- The last good response, compressed. A calendar's window moves on while it is unchanged.
  document bytea,
  document_metadata jsonb,
  -- When that response was requested. Only the import that set this value may write.
  fetched_at timestamptz(3),
  last_success_at timestamptz(3),
  last_error_at timestamptz(3),
  last_error text,
  skipped_count integer not null default 0
);

create table source_items (
  source_id integer not null references sources on delete cascade,
  key text not null,
  post_id uuid not null unique references posts on delete cascade,
  -- Null while the item's image is still to be tried.
  content_hash text,
  image_urls text[] not null,
  image_hash text,
  missing_count integer not null default 0,
  primary key (source_id, key)
);
`;
