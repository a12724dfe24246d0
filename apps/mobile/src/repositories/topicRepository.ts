import type { Topic } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";

type BooleanField = "noteOptional" | "cumulative" | "reminderEnabled";
type TopicRow = Omit<Topic, BooleanField> & Record<BooleanField, number>;

const SELECT_TOPICS = `
  SELECT id, name, icon, color, unit, record_type AS recordType, note_optional AS noteOptional,
    cumulative, default_value AS defaultValue, category_id AS categoryId,
    template_key AS templateKey, reminder_enabled AS reminderEnabled,
    reminder_minutes AS reminderMinutes, reminder_text AS reminderText, sort_order AS sortOrder,
    created_at AS createdAt, updated_at AS updatedAt
  FROM topics`;

function toTopic(row: TopicRow): Topic {
  return {
    ...row,
    noteOptional: row.noteOptional === 1,
    cumulative: row.cumulative === 1,
    reminderEnabled: row.reminderEnabled === 1,
  };
}

export async function listTopics(executor: SqlExecutor): Promise<Topic[]> {
  const rows = await executor.query<TopicRow>(`${SELECT_TOPICS} ORDER BY sort_order, id`);
  return rows.map(toTopic);
}

export async function findTopic(executor: SqlExecutor, id: string): Promise<Topic | null> {
  const [row] = await executor.query<TopicRow>(`${SELECT_TOPICS} WHERE id = $id`, { id });
  return row ? toTopic(row) : null;
}

/** Inserts `topic`, or updates the row with its id in place so that its records are kept. */
export function upsertTopic(executor: SqlExecutor, topic: Topic): Promise<void> {
  return executor.run(
    `INSERT INTO topics (id, name, icon, color, unit, record_type, note_optional, cumulative,
       default_value, category_id, template_key, reminder_enabled, reminder_minutes, reminder_text,
       sort_order, created_at, updated_at)
     VALUES ($id, $name, $icon, $color, $unit, $recordType, $noteOptional, $cumulative,
       $defaultValue, $categoryId, $templateKey, $reminderEnabled, $reminderMinutes, $reminderText,
       $sortOrder, $createdAt, $updatedAt)
     ON CONFLICT (id) DO UPDATE SET name = $name, icon = $icon, color = $color, unit = $unit,
       record_type = $recordType, note_optional = $noteOptional, cumulative = $cumulative,
       default_value = $defaultValue, category_id = $categoryId, template_key = $templateKey,
       reminder_enabled = $reminderEnabled, reminder_minutes = $reminderMinutes,
       reminder_text = $reminderText, sort_order = $sortOrder, updated_at = $updatedAt`,
    {
      ...topic,
      noteOptional: Number(topic.noteOptional),
      cumulative: Number(topic.cumulative),
      reminderEnabled: Number(topic.reminderEnabled),
    },
  );
}

/** Also deletes the topic's records, by cascade. */
export function deleteTopicRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run("DELETE FROM topics WHERE id = $id", { id });
}
