export const MAX_NOTE_LENGTH = 1000;

/** Timestamps are epoch milliseconds. Records are ordered by `loggedAt`, `createdAt`, `id`. */
export type LogRecord = {
  id: string;
  topicId: string;
  loggedAt: number;
  value: number | null;
  note: string | null;
  createdAt: number;
  updatedAt: number;
};

/** A record with the `loggedAt` of the one before it in its topic; null for the first. */
export type TimelineRecord = LogRecord & { previousLoggedAt: number | null };

export function isScheduled(record: Pick<LogRecord, "loggedAt">, now: number): boolean {
  return record.loggedAt > now;
}
