import { ApiError } from './api/apiError';

/** The wording of SQLite, of POSIX on Android, and of Foundation on iOS. The libraries expose no error code. */
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|(?:out of|enough) space/i;

/** Returns the code under which `locales/<language>/errors.ts` explains `error`. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'unknown';
}
