export const postsMigration = `
create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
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
  like_count integer not null default 0 check (like_count >= 0),
  report_count integer not null default 0 check (report_count >= 0),
  hidden_at timestamptz(3),
  hidden_reason text,
  is_auto_hidden boolean not null default false,
  is_edited_while_hidden boolean not null default false,
  created_at timestamptz(3) not null default now(),
  edited_at timestamptz(3),
  deleted_at timestamptz(3),
  check (status = 'deleted' or char_length(title) between 5 and 120),
  check (status = 'deleted' or char_length(body) between 20 and 5000)
);
create unique index posts_by_image on posts (image_path) where image_path is not null;
create index posts_by_author on posts (author_id, created_at, id);

create table likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, post_id)
);
create index likes_by_post on likes (post_id);

create table bookmarks (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, post_id)
);
create index bookmarks_by_post on bookmarks (post_id);
`;
