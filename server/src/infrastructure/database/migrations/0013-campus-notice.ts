export const campusNoticeMigration = `
-- At most one row. An expired one stays until it is replaced.
create table campus_notice (
  is_singleton boolean primary key default true check (is_singleton),
  id uuid not null,
  post_id uuid not null references posts on delete cascade,
  expires_at timestamptz(3) not null,
  is_announced boolean not null
);

-- A moderator chose the text as it was. Only a trusted author may change what Home and every
-- member's Activity present as a campus notice.
create function end_campus_notice() returns trigger language plpgsql as $$
begin
  if new.status <> 'visible' then
    delete from campus_notice where post_id = new.id;
  end if;
  if new.status = old.status and not exists (
    select from users where id = new.author_id and (verified_at is not null or is_moderator)
  ) then
    with ended as (delete from campus_notice where post_id = new.id returning expires_at)
    insert into moderation_actions (type, member_id, post_id)
    select 'auto_remove_notice', new.author_id, new.id from ended where expires_at > now();
    delete from notifications where post_id = new.id and kind = 'campus_notice';
  end if;
  return null;
end $$;
create trigger posts_end_campus_notice after update on posts
  for each row when (old.version <> new.version) execute function end_campus_notice();
`;
