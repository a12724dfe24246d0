/** Recomputes `interval_ms` of every record, or of those that an appended WHERE clause selects. */
export const UPDATE_INTERVALS = `
  UPDATE records SET interval_ms = logged_at - (
    SELECT logged_at FROM records AS previous
    WHERE topic_id = records.topic_id
      -- Without the unary plus, SQLite seeks on logged_at alone and scans equal timestamps.
      AND (logged_at, created_at, id) < (+records.logged_at, +records.created_at, +records.id)
    ORDER BY logged_at DESC, created_at DESC, id DESC LIMIT 1
  )`;

function selectNextRowId(row: "NEW" | "OLD"): string {
  return `
    SELECT rowid FROM records
    WHERE topic_id = ${row}.topic_id
      AND (logged_at, created_at, id) > (+${row}.logged_at, +${row}.created_at, +${row}.id)
    ORDER BY logged_at, created_at, id LIMIT 1`;
}

/**
 * The script at index N upgrades the schema from user_version N to N + 1.
 * Append new scripts; never change one that has been released.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE topics (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    unit TEXT NOT NULL,
    record_type TEXT NOT NULL,
    note_optional INTEGER NOT NULL,
    cumulative INTEGER NOT NULL,
    default_value REAL,
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    template_key TEXT,
    reminder_enabled INTEGER NOT NULL,
    reminder_minutes INTEGER NOT NULL,
    reminder_text TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    record_count INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE records (
    id TEXT NOT NULL,
    topic_id TEXT NOT NULL REFERENCES topics (id) ON DELETE CASCADE,
    logged_at INTEGER NOT NULL,
    value REAL,
    note TEXT,
    search_text TEXT, -- the note, case-folded in JavaScript because SQLite folds only ASCII
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    interval_ms INTEGER -- since the topic's previous record; NULL for its first
  ) STRICT;

  -- Not a primary key, so that a restore can build it after inserting.
  CREATE UNIQUE INDEX records_by_id ON records (id);
  -- Gives the timeline order and covers every aggregate.
  CREATE INDEX records_by_time ON records (topic_id, logged_at, created_at, id, value);
  -- Finds the highest and lowest values, and numbers in search.
  CREATE INDEX records_by_value ON records (topic_id, value, logged_at) WHERE value IS NOT NULL;
  -- Lets search scan notes newest first without reading the table.
  CREATE INDEX records_by_note ON records (logged_at, search_text) WHERE search_text IS NOT NULL;
  -- Finds the shortest and longest intervals.
  CREATE INDEX records_by_interval ON records (topic_id, interval_ms, logged_at)
    WHERE interval_ms IS NOT NULL;

  -- These triggers maintain records.interval_ms and topics.record_count.
  -- An edit deletes the record and inserts it again, so there is no trigger on UPDATE.
  CREATE TRIGGER records_after_insert AFTER INSERT ON records BEGIN
    UPDATE topics SET record_count = record_count + 1 WHERE id = NEW.topic_id;
    ${UPDATE_INTERVALS} WHERE rowid = NEW.rowid;
    ${UPDATE_INTERVALS} WHERE rowid = (${selectNextRowId("NEW")});
  END;
  -- The condition skips the cascade from a deleted topic.
  CREATE TRIGGER records_after_delete AFTER DELETE ON records
  WHEN EXISTS (SELECT 1 FROM topics WHERE id = OLD.topic_id) BEGIN
    UPDATE topics SET record_count = record_count - 1 WHERE id = OLD.topic_id;
    ${UPDATE_INTERVALS} WHERE rowid = (${selectNextRowId("OLD")});
  END;

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL -- JSON
  ) STRICT;

  -- What each restore replaced, for Undo restore. As a backup, it needs no later migration.
  CREATE TABLE restore_points (
    id INTEGER PRIMARY KEY,
    created_at INTEGER NOT NULL,
    record_count INTEGER NOT NULL,
    cloud_state TEXT NOT NULL, -- JSON
    backup_json TEXT NOT NULL
  ) STRICT;

  -- No foreign keys below: these rows outlive their topic so that a notification can be
  -- cancelled and a widget can say that its topic was deleted.
  CREATE TABLE scheduled_reminders (
    topic_id TEXT PRIMARY KEY,
    notification_id TEXT NOT NULL,
    fire_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE widget_configs (
    widget_id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    topic_ids TEXT NOT NULL -- JSON array
  ) STRICT
  `,
];
