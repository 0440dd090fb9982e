export const accountsMigration = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text check (char_length(display_name) between 2 and 40),
  faculty text check (char_length(faculty) <= 60),
  is_moderator boolean not null default false,
  notify_events boolean not null default false,
  rules_accepted_at timestamptz,
  suspended_until timestamptz(3),
  suspension_reason text,
  created_at timestamptz(3) not null default now()
);
create index users_moderators on users (id) where is_moderator;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);
create index sessions_by_user on sessions (user_id);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  email_hash text not null,
  code_hash text not null,
  expires_at timestamptz not null
);
create index sign_in_codes_by_email on sign_in_codes (email_hash, id);

-- The suspension of a deleted account, restored if its address signs in again.
create table retained_suspensions (
  email_hash text primary key,
  suspended_until timestamptz(3) not null,
  suspension_reason text
);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id);

create table rate_limits (
  key text primary key,
  hit_times timestamptz[] not null,
  expires_at timestamptz not null
);

-- Records a hit and returns 0, or returns the seconds until the rolling window has room for one.
create function consume_rate_limit(limit_key text, max_count integer, window_length interval)
returns integer language plpgsql as $$
begin
  insert into rate_limits as stored values (limit_key, array[now()], now() + window_length)
  on conflict (key) do update set
    hit_times = array(select hit from unnest(stored.hit_times) hit where hit > now() - window_length)
      || now(),
    expires_at = greatest(stored.expires_at, excluded.expires_at)
  where cardinality(stored.hit_times) < max_count
    or (select count(*) from unnest(stored.hit_times) hit where hit > now() - window_length)
      < max_count;
  if found then
    return 0;
  end if;
  return (
    select greatest(1, ceil(extract(epoch from hit + window_length - clock_timestamp())))
    from rate_limits, unnest(hit_times) hit
    where key = limit_key
    order by hit desc offset max_count - 1 limit 1
  );
end $$;
`;
