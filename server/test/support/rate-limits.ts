import { sql } from 'kysely';

/** Moves every recorded rate-limit hit `seconds` into the past. */
export async function ageRateLimits({ database }, seconds) {
  const age = sql`make_interval(secs => ${seconds})`;
  await sql`
    update rate_limits
    set hit_times = array(select hit - ${age} from unnest(hit_times) hit),
      expires_at = expires_at - ${age}`.execute(database);
}
