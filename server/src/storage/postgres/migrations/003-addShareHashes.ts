import { type Kysely, sql } from 'kysely';

/** Of several shares with identical content, one gets the hash. The others keep their rows, so their codes stay valid. */
export async function addShareHashes(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table shares add column content_hash bytea;

    update shares set content_hash = distinct_share.hash
      from (
        select min(code) as code, sha256(convert_to(content::text, 'UTF8')) as hash from shares group by hash
      ) as distinct_share
      where shares.code = distinct_share.code;

    alter table shares add unique (content_hash);
  `.execute(database);
}
