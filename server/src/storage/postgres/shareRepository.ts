import type { ShareLookup, ShareRepository } from '@chockmark/server/storage/storage';
import { createHash } from 'node:crypto';
import type { Pool } from 'pg';

import { type PostgresDatabase, throwUnavailableError } from './database';

/** Returns one row, also for an unknown code. Parameters: code, bucket key, maximum count, window in ms. */
export const FIND_SHARE_SQL = `
  select content::text as "contentJson", check_rate_limit($2, $3, $4, content is null) as "retryAfterMs"
  from (select) as request left join shares on code = $1`;

function hashContent(contentJson: string): Buffer {
  return createHash('sha256').update(contentJson).digest();
}

export function createShareRepository(database: PostgresDatabase, pool: Pool): ShareRepository {
  return {
    async insertShare(code, contentJson) {
      const insertedRow = await database
        .insertInto('shares')
        .values({ code, content: contentJson, content_hash: hashContent(contentJson) })
        .onConflict((conflict) => conflict.doNothing())
        .returning('code')
        .executeTakeFirst()
        .catch(throwUnavailableError);
      return insertedRow !== undefined;
    },

    async findCode(contentJson) {
      const row = await database
        .selectFrom('shares')
        .select('code')
        .where('content_hash', '=', hashContent(contentJson))
        .executeTakeFirst()
        .catch(throwUnavailableError);
      return row?.code ?? null;
    },

    async findShare(code, { key, maxCount, windowMs }) {
      // Planning costs more than running this query, and Kysely does not support prepared statements.
      const { rows } = await pool
        .query<ShareLookup>({
          name: 'find_share',
          text: FIND_SHARE_SQL,
          values: [code, key, maxCount, windowMs],
        })
        .catch(throwUnavailableError);
      return rows[0] ?? { contentJson: null, retryAfterMs: null };
    },
  };
}
