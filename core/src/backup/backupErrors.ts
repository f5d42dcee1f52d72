import { InputError } from '@chockmark/core/errors';

export function createCorruptBackupError(cause: string): InputError {
  return new InputError(`This backup is damaged: ${cause}. Try another copy of it, or an earlier backup.`);
}

/** `description` completes "This file is …". */
export function createForeignFileError(description: string | null): InputError {
  const subject = description ? `This file is ${description}, not` : 'This file is not';
  return new InputError(`${subject} a Chockmark backup. A backup’s name begins with “chockmark-backup”.`);
}

export function createTruncatedFileError(): InputError {
  return new InputError('This file is incomplete: its end is missing. Download or copy it again.');
}
