export const dataRetentionMigration = `
-- A row with deleted_at is a tombstone: its email is the keyed hash of a deleted account's address.
alter table users add column deleted_at timestamptz;
create index users_tombstones on users (deleted_at) where deleted_at is not null;
insert into users (email, deleted_at, suspended_until, suspension_reason)
select email_hash, now(), suspended_until, suspension_reason from retained_suspensions;
drop table retained_suspensions;

-- Set when the post is deleted, and erased with its reports.
alter table moderation_actions add column deleted_post_title text;
create index moderation_actions_with_title on moderation_actions (post_id)
  where deleted_post_title is not null;

-- A typed reason or a title can name the member, so neither remains after the account.
create function erase_action_text() returns trigger language plpgsql as $$
begin
  new.detail := null;
  new.deleted_post_title := null;
  return new;
end $$;
create trigger moderation_actions_erase_text before update of member_id on moderation_actions
  for each row when (new.member_id is null) execute function erase_action_text();
update moderation_actions set detail = null where member_id is null;

alter table idempotency_keys
  alter column content_hash drop not null,
  add column created_at timestamptz not null default now();
update idempotency_keys
set created_at = posts.created_at,
  content_hash = case when posts.status <> 'deleted' then content_hash end
from posts where posts.id = post_id;
create index idempotency_keys_by_time on idempotency_keys (created_at);

set local quadwire.skip_like_count = on;
delete from likes using posts where posts.id = post_id and status = 'deleted';
set local quadwire.skip_like_count = off;
delete from bookmarks using posts where posts.id = post_id and status = 'deleted';
update posts set like_count = 0, hidden_reason = null where status = 'deleted';

update reports set reported_title = '', reported_body = '', reported_event_location = null
where status = 'dismissed' or status = 'actioned' and exists (
  select from moderation_actions
  where post_id = reports.post_id and type = 'restore' and created_at >= reports.created_at);

-- Has a row once MEDIA_DIRECTORY has been given its marker file.
create table media_volume (is_marked boolean primary key check (is_marked));
`;
