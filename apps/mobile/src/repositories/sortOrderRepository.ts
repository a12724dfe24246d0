import type { SqlExecutor } from "../db/database";

type SortedTable = "topics" | "categories";

export async function getNextSortOrder(executor: SqlExecutor, table: SortedTable): Promise<number> {
  const [row] = await executor.query<{ sortOrder: number | null }>(
    `SELECT max(sort_order) + 1 AS sortOrder FROM ${table}`,
  );
  return row?.sortOrder ?? 0;
}

/** Sets the sort order of each row in `orderedIds` to its index there. */
export function updateSortOrders(
  executor: SqlExecutor,
  table: SortedTable,
  orderedIds: string[],
): Promise<void> {
  return executor.run(
    `UPDATE ${table} SET sort_order = ordered.key
     FROM json_each($orderedIds) AS ordered WHERE ${table}.id = ordered.value`,
    { orderedIds: JSON.stringify(orderedIds) },
  );
}
