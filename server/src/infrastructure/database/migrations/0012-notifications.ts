export const notificationsMigration = `
-- One row per cause. post_id has no foreign key: a deletion's notification remains after the post.
create table notifications (
  id bigint generated always as identity primary key,
  kind text not null,
  post_id uuid,
  details jsonb not null default '{}',
  created_at timestamptz(3) not null default now(),
  dispatched_at timestamptz(3)
);
create index notifications_by_post on notifications (post_id);
create index notifications_by_time on notifications (created_at);

create table notification_recipients (
  notification_id bigint not null references notifications on delete cascade,
  user_id uuid not null references users on delete cascade,
  is_read boolean not null default false,
  primary key (user_id, notification_id)
);
create index notification_recipients_by_notification on notification_recipients (notification_id);
create index notification_recipients_unread on notification_recipients (user_id, notification_id)
  where not is_read;

-- The posts for which "New event" has been sent.
create table announced_events (post_id uuid primary key references posts on delete cascade);
insert into announced_events select id from posts where category = 'event';

alter table posts add column previous_event jsonb;
alter table push_tokens add column time_zone text;

-- Carries over the announcements that release 1.0.0 left unsent or partly sent.
do $$ begin
  if to_regclass('pgboss.job') is null then return; end if;
  delete from announced_events using pgboss.job
  where name = 'announce-event' and post_id = (data ->> 'postId')::uuid;

  perform pgboss.create_queue('send-push-' || platform, '{}')
  from unnest(array['ios', 'android']) platform;
  with batches as (
    delete from pgboss.job where name = 'send-event-batch' and state <= 'active'
    returning *, (data ->> 'postId')::uuid as post_id
  ), announcements as (
    insert into notifications (kind, post_id, dispatched_at)
    select distinct 'new_event', post_id, now() from batches
    returning id::text as notification_id, post_id
  )
  insert into pgboss.job (name, data, retry_limit, retry_delay, retry_backoff, expire_in)
  select 'send-push-' || (data ->> 'platform'),
    jsonb_build_object(
      'notificationId', notification_id, 'timeZone', null, 'sessionIds', data -> 'sessionIds'),
    retry_limit, retry_delay, retry_backoff, expire_in
  from batches join announcements using (post_id);
end $$;
`;
