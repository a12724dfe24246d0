import type { Category } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";

export function listCategories(executor: SqlExecutor): Promise<Category[]> {
  return executor.query<Category>(
    "SELECT id, name, sort_order AS sortOrder FROM categories ORDER BY sort_order, id",
  );
}

export function upsertCategory(executor: SqlExecutor, category: Category): Promise<void> {
  return executor.run(
    `INSERT INTO categories (id, name, sort_order) VALUES ($id, $name, $sortOrder)
     ON CONFLICT (id) DO UPDATE SET name = $name, sort_order = $sortOrder`,
    category,
  );
}

/** The category's topics become uncategorised, by ON DELETE SET NULL. */
export function deleteCategoryRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.run("DELETE FROM categories WHERE id = $id", { id });
}

export function updateCategoryName(executor: SqlExecutor, id: string, name: string): Promise<void> {
  return executor.run("UPDATE categories SET name = $name WHERE id = $id", { id, name });
}

export function updateTopicCategory(
  executor: SqlExecutor,
  topicId: string,
  categoryId: string | null,
  now: number,
): Promise<void> {
  return executor.run(
    "UPDATE topics SET category_id = $categoryId, updated_at = $now WHERE id = $topicId",
    { topicId, categoryId, now },
  );
}
