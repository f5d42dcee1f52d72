import { type Kysely, sql } from 'kysely';

export async function addTokenReservations(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table rate_limits
      add column reserved_count integer not null default 0,
      add column reserved_until timestamptz;

    create function reserve_token(
      bucket_key text, max_count integer, window_ms integer, lease_ms integer,
      out status text, out "remainingWindowMs" integer
    ) language plpgsql as $$
    declare
      bucket rate_limits;
    begin
      -- Locks the row, and resets an expired window and expired reservations.
      insert into rate_limits as stored (key, event_count, expires_at)
        values (bucket_key, 0, now() + window_ms * interval '1 millisecond')
        on conflict (key) do update set
          event_count = case when stored.expires_at > now() then stored.event_count else 0 end,
          expires_at = case when stored.expires_at > now() then stored.expires_at else excluded.expires_at end,
          reserved_count = case when stored.reserved_until > now() then stored.reserved_count else 0 end
        returning * into bucket;

      "remainingWindowMs" := ceil(extract(epoch from bucket.expires_at - now()) * 1000);
      if bucket.event_count >= max_count then
        status := 'exhausted';
      elsif bucket.event_count + bucket.reserved_count >= max_count then
        status := 'contended';
      else
        status := 'reserved';
        update rate_limits
          set reserved_count = reserved_count + 1, reserved_until = now() + lease_ms * interval '1 millisecond'
          where key = bucket_key;
      end if;
    end $$
  `.execute(database);
}
