/** False in a bulk deletion, which also updates or deletes the post. That is logged once. */
const IS_COUNTED_SQL = `current_setting('quadwire.skip_like_count', true) is distinct from 'on'`;

export const changeLogMigration = `
-- Recent changes, written by triggers and read by the poll. Likes are in like_deltas. There is no
-- foreign key, since a row must remain after its subject is deleted.
create table change_log (
  id bigint generated always as identity,
  transaction_id xid8 not null default pg_current_xact_id(),
  created_at timestamptz not null default clock_timestamp(),
  -- A post, or a user for the kinds 'author' and 'account'.
  subject_id uuid not null,
  -- If set, the only member who is told.
  recipient_id uuid,
  kind text not null,
  primary key (transaction_id, id)
);

create function log_post_change() returns trigger language plpgsql as $$
begin
  insert into change_log (subject_id, kind) values (coalesce(new.id, old.id), case
    when old.version = new.version then 'counted'
    when old.status = 'visible' then 'updated'
    when new.status is distinct from 'visible' then 'updated_while_hidden'
    when tg_op = 'INSERT' then 'created'
    else 'restored'
  end);
  return null;
end $$;
create trigger posts_log_existence after insert or delete on posts
  for each row execute function log_post_change();
create trigger posts_log_update after update on posts
  for each row when (old.version <> new.version or old.attendee_count <> new.attendee_count)
  execute function log_post_change();

-- The argument names the column that holds the member.
create function log_mark_change() returns trigger language plpgsql as $$
declare
  member_id uuid := to_jsonb(coalesce(new, old)) ->> tg_argv[0];
begin
  insert into change_log (subject_id, recipient_id, kind)
  select coalesce(new.post_id, old.post_id), member_id,
    case tg_op when 'INSERT' then 'marked' else 'unmarked' end
  where member_id is not null;
  return null;
end $$;
create trigger bookmarks_log after insert or delete on bookmarks
  for each row when (${IS_COUNTED_SQL}) execute function log_mark_change('user_id');
create trigger attendances_log after insert or delete on attendances
  for each row when (${IS_COUNTED_SQL}) execute function log_mark_change('user_id');
create trigger reports_log after insert or delete on reports
  for each row execute function log_mark_change('reporter_id');

create function log_block_change() returns trigger language plpgsql as $$
declare
  member_id uuid := coalesce(new.blocker_id, old.blocker_id);
begin
  insert into change_log (subject_id, recipient_id, kind) values (member_id, member_id, 'account');
  return null;
end $$;
create trigger blocks_log after insert or update or delete on blocks
  for each row execute function log_block_change();

create function log_user_change() returns trigger language plpgsql as $$
begin
  insert into change_log (subject_id, recipient_id, kind) values (new.id, new.id, 'account');
  if (old.display_name, old.faculty, old.verified_at)
    is distinct from (new.display_name, new.faculty, new.verified_at) then
    insert into change_log (subject_id, kind) values (new.id, 'author');
  end if;
  return null;
end $$;
create trigger users_log after update on users
  for each row when (old is distinct from new) execute function log_user_change();

create index posts_by_event_start on posts (event_start, id) include (event_effective_end, author_id)
  where status = 'visible' and event_start is not null;
`;
