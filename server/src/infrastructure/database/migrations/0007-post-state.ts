/** The columns that an edit, a cancellation or a change of status writes. */
const VERSIONED_COLUMNS = `title, body, category, status, hidden_reason, image_path, image_alt_text,
  event_start, event_end, event_location, is_all_day, cancelled_at, cancellation_note, source_url`;

export const postStateMigration = `
alter table users add column verified_at timestamptz(3);

alter table posts
  add column version integer not null default 1,
  add column attendee_count integer not null default 0 check (attendee_count >= 0),
  add column is_all_day boolean not null default false,
  add column cancelled_at timestamptz(3),
  add column cancellation_note text check (char_length(cancellation_note) <= 200),
  add column source_url text;

create function increment_post_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end $$;
create trigger posts_version before update of ${VERSIONED_COLUMNS} on posts
  for each row when (
    (${VERSIONED_COLUMNS.replace(/\w+/g, 'old.$&')})
    is distinct from (${VERSIONED_COLUMNS.replace(/\w+/g, 'new.$&')}))
  execute function increment_post_version();

create table attendances (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, post_id)
);
create index attendances_by_post on attendances (post_id);

create function update_attendee_count() returns trigger language plpgsql as $$
begin
  update posts set attendee_count = attendee_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
-- Account deletion turns the setting on while it removes posts, which have no count to keep.
create trigger attendances_count after insert or delete on attendances
  for each row when (current_setting('quadwire.skip_like_count', true) is distinct from 'on')
  execute function update_attendee_count();

-- An author's page counts the visible posts from the index alone.
drop index posts_by_author;
create index posts_by_author on posts (author_id, created_at, id) include (status);
create index like_deltas_by_post on like_deltas (post_id, transaction_id) include (id);
`;
