/** Whether `error` is SQLITE_FULL or ENOSPC. Expo modules report both only in the message. */
export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error && /disk is full|ENOSPC|no space left|enough space/i.test(error.message)
  );
}
