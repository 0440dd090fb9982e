export const postsMigration = `
-- The columns that Home ranks by come first, where a scan reads them at fixed offsets.
create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  like_count integer not null default 0 check (like_count >= 0),
  -- floor(log2(like_count + 1)), free of floating-point rounding.
  like_bucket integer not null
    generated always as (32 - position(B'1' in (like_count + 1)::bit(32))) stored,
  title text not null,
  body text not null,
  category text not null check (category in ('news', 'event', 'extra')),
  status text not null default 'visible' check (status in ('visible', 'hidden', 'deleted')),
  image_path text references images,
  image_width integer,
  image_height integer,
  image_thumbhash text,
  image_alt_text text,
  event_start timestamptz(3),
  event_end timestamptz(3) check (event_end > event_start),
  event_location text check (char_length(event_location) <= 100),
  event_effective_end timestamptz(3) generated always as (coalesce(
    event_end, (event_start at time zone 'UTC' + interval '24 hours') at time zone 'UTC')) stored,
  report_count integer not null default 0 check (report_count >= 0),
  hidden_at timestamptz(3),
  hidden_reason text,
  is_auto_hidden boolean not null default false,
  is_edited_while_hidden boolean not null default false,
  edited_at timestamptz(3),
  deleted_at timestamptz(3),
  check (status = 'deleted' or char_length(title) between 5 and 120),
  check (status = 'deleted' or char_length(body) between 20 and 5000)
) with (fillfactor = 85);
create unique index posts_by_image on posts (image_path) where image_path is not null;
create index posts_by_author on posts (author_id, created_at, id);
-- No index holds like_count, so a like that stays in its bucket is a heap-only update.
create index posts_by_like_bucket on posts (like_bucket, created_at) where status = 'visible';
create index posts_by_time on posts (created_at, id) include (author_id) where status = 'visible';
create index posts_by_category
  on posts (category, created_at, id, event_start, event_effective_end) include (author_id)
  where status = 'visible';
create index posts_by_event_period
  on posts (event_effective_end, event_start, created_at) include (id, author_id)
  where status = 'visible' and event_effective_end is not null;
create index posts_by_long_event_period
  on posts (event_effective_end, event_start) include (id, author_id, created_at)
  where status = 'visible' and event_effective_end - event_start > interval '24 hours';
create index posts_by_early_announcement on posts (created_at, id, event_start) include (author_id)
  where status = 'visible' and event_start - created_at > interval '30 days';

create table likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, post_id)
);
create index likes_by_post on likes (post_id);

-- One row for each recent change of posts.like_count, from which Home's later pages recover the
-- counts of their first page's snapshot.
create table like_deltas (
  id bigint generated always as identity,
  transaction_id xid8 not null default pg_current_xact_id(),
  post_id uuid not null,
  post_created_at timestamptz(3) not null,
  created_at timestamptz not null default clock_timestamp(),
  previous_like_count integer not null,
  primary key (transaction_id, id)
);

create function update_like_count() returns trigger language plpgsql as $$
declare
  delta integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  -- The id is drawn under the post's row lock, so a post's deltas are numbered in commit order.
  with post as (
    update posts set like_count = like_count + delta
    where id = coalesce(new.post_id, old.post_id)
    returning id, created_at, like_count
  )
  insert into like_deltas (post_id, post_created_at, previous_like_count)
  select id, created_at, like_count - delta from post;
  return null;
end $$;
-- Account deletion turns the setting on: the likes of a post that is removed have no count to keep.
create trigger likes_count after insert or delete on likes
  for each row when (current_setting('quadwire.skip_like_count', true) is distinct from 'on')
  execute function update_like_count();

create table bookmarks (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, post_id)
);
create index bookmarks_by_post on bookmarks (post_id);
create index bookmarks_by_time on bookmarks (user_id, created_at, post_id);
`;
