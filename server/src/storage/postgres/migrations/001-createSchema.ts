import { type Kysely, sql } from 'kysely';
import { randomBytes } from 'node:crypto';

const HASH_KEY_BYTES = 32;

export async function createSchema(database: Kysely<unknown>): Promise<void> {
  // `json` retains the serialised text, so a look-up returns it without conversion.
  await sql`
    create table shares (
      code text collate "C" primary key,
      content json not null
    );
    create table rate_limits (
      key text collate "C" primary key,
      event_count integer not null,
      expires_at timestamptz not null
    );
    create table deliveries (
      key text collate "C" primary key,
      status text not null check (status in ('pending', 'sent')),
      expires_at timestamptz not null
    );
    create table hash_key (secret bytea not null);
  `.execute(database);

  await sql`insert into hash_key values (${randomBytes(HASH_KEY_BYTES)})`.execute(database);

  // Returns null if the bucket has a token, or else the remaining milliseconds of its window.
  // Nothing is written if the bucket is full or `should_consume` is false.
  await sql`
    create function check_rate_limit(
      bucket_key text, max_count integer, window_ms integer, should_consume boolean
    ) returns integer language plpgsql as $$
    declare
      blocked_until timestamptz;
    begin
      select expires_at into blocked_until from rate_limits
        where key = bucket_key and event_count >= max_count and expires_at > now();

      if blocked_until is null and should_consume then
        insert into rate_limits as bucket values (bucket_key, 1, now() + window_ms * interval '1 millisecond')
          on conflict (key) do update set
            event_count = case when bucket.expires_at > now() then bucket.event_count + 1 else 1 end,
            expires_at = case when bucket.expires_at > now() then bucket.expires_at else excluded.expires_at end
          where bucket.event_count < max_count or bucket.expires_at <= now();
        if not found then
          -- A concurrent transaction consumed the last token.
          select expires_at into blocked_until from rate_limits where key = bucket_key;
        end if;
      end if;

      return ceil(extract(epoch from blocked_until - now()) * 1000);
    end $$
  `.execute(database);
}
