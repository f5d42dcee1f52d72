export const MANIFEST_KEY = 'chockmark:manifest';

/** The open emergency. It is no document, so that it neither waits for a transaction nor enters a backup. */
export const EMERGENCY_KEY = 'chockmark:emergency';

/** Present from a recovery until the pilot dismisses its notice. */
export const RECOVERY_KEY = 'chockmark:recovery';

/** A document's keys are `chockmark:document:<name>:<revision>:<chunk index>`. */
export const DOCUMENT_KEY_PREFIX = 'chockmark:document:';

export const DOCUMENT_NAMES = {
  settings: 'settings',
  aircraft: 'aircraft',
  userAirfields: 'airfields',
  recording: 'run',
  outbox: 'outbox',
  backupHistory: 'history',
  backupReminder: 'backup-reminder',
} as const;

/** Followed by an aircraft id. */
export const CHECKLISTS_DOCUMENT_PREFIX = 'checklists/';

/** Followed by a month as `YYYY-MM`. */
export const FLIGHTS_DOCUMENT_PREFIX = 'flights/';

export const PHOTO_DIRECTORY = 'photos';
export const TRACK_DIRECTORY = 'tracks';
export const REPLICA_DIRECTORY = 'replica';
