/** A fixed-window counter. The window starts with the first use of a token. */
export interface RateLimitBucket {
  /** Keyed hash of the limit's name and subject. */
  key: string;
  maxCount: number;
  windowMs: number;
}

export interface TokenReservation {
  /** `exhausted`: all tokens are consumed. `contended`: the remaining ones are reserved, and may be released. */
  status: 'reserved' | 'contended' | 'exhausted';
  remainingWindowMs: number;
}

export interface RateLimitRepository {
  /** Atomically reserves one token. A bucket's reservations expire together, `leaseMs` after the latest one. */
  reserveToken(bucket: RateLimitBucket, leaseMs: number): Promise<TokenReservation>;
  /** Consumes or releases one reserved token. */
  endReservation(bucket: RateLimitBucket, isConsumed: boolean): Promise<void>;
}

export interface ShareLookup {
  contentJson: string | null;
  /** Non-null if the client's bucket is full, whether or not the code exists. */
  retryAfterMs: number | null;
}

export interface ShareRepository {
  /** Returns false, and changes nothing, if `code` or `contentJson` is already stored. */
  insertShare(code: string, contentJson: string): Promise<boolean>;
  findCode(contentJson: string): Promise<string | null>;
  /**
   * Reads a share, and consumes a token of `missBucket` if `code` is unknown. These are one operation, so that
   * a successful look-up costs one query and concurrent guesses cannot all precede the count.
   */
  findShare(code: string, missBucket: RateLimitBucket): Promise<ShareLookup>;
}

export type DeliveryStatus = 'pending' | 'sent';

export interface DeliveryRepository {
  /** Atomically records `key` as pending for `leaseMs`. Returns the status of an unexpired record instead, if any. */
  claimDelivery(key: string, leaseMs: number): Promise<DeliveryStatus | 'claimed'>;
  markDeliverySent(key: string, retentionMs: number): Promise<void>;
  /** Deletes the record of `key` if it is pending. */
  releaseDelivery(key: string): Promise<void>;
}

/** The state that all server instances share. Any operation can reject with `StorageUnavailableError`. */
export interface ServerStorage {
  /** Secret of the keyed hashes that replace addresses and mail content. */
  hashKey: Buffer;
  shares: ShareRepository;
  rateLimits: RateLimitRepository;
  deliveries: DeliveryRepository;
  checkConnection(): Promise<void>;
  deleteExpiredRecords(): Promise<void>;
}

export class StorageUnavailableError extends Error {
  override name = 'StorageUnavailableError';
}
