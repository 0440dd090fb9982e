export const moderationMigration = `
create table reports (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references posts on delete cascade,
  -- A closed report outlives its reporter's account, as the record of a decision.
  reporter_id uuid references users on delete set null,
  reason text not null check (reason in ('spam', 'offensive', 'false_info', 'other')),
  note text check (char_length(note) <= 200),
  status text not null default 'open' check (status in ('open', 'dismissed', 'actioned')),
  reported_title text not null,
  reported_body text not null,
  reported_event_location text,
  created_at timestamptz(3) not null default now(),
  unique (reporter_id, post_id)
);
create index reports_by_post on reports (post_id);

-- Keeps posts.report_count equal to the number of open reports.
create function update_report_count() returns trigger language plpgsql as $$
declare
  delta integer := (new.status is not distinct from 'open')::integer
    - (old.status is not distinct from 'open')::integer;
begin
  if delta <> 0 then
    update posts set report_count = report_count + delta
    where id = coalesce(new.post_id, old.post_id);
  end if;
  return null;
end $$;
create trigger reports_count after insert or delete or update of status on reports
  for each row execute function update_report_count();

create index posts_reported on posts (id) where report_count > 0 and status <> 'deleted';
create index posts_hidden on posts (id) where status = 'hidden';
create index posts_deleted on posts (deleted_at) where status = 'deleted';

create table moderation_actions (
  id bigint generated always as identity primary key,
  type text not null,
  moderator_id uuid references users on delete set null,
  member_id uuid references users on delete set null,
  post_id uuid references posts on delete set null,
  detail text,
  suspended_until timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index moderation_actions_by_member on moderation_actions (member_id, id);
create index moderation_actions_by_moderator on moderation_actions (moderator_id);
create index moderation_actions_by_post on moderation_actions (post_id);
`;
