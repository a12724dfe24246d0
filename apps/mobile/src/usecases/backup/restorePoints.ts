import { DAY_MS } from "@meantime/domain";

import type { SqlExecutor } from "../../db/database";
import {
  findLatestRestorePoint,
  type RestorePointSummary,
} from "../../repositories/restorePointRepository";

/**
 * The restore point that Undo restore offers. One without records, as on a new phone, is offered
 * for a day only: later, undoing could do nothing but erase the logs.
 */
export async function findUndoableRestorePoint(
  executor: SqlExecutor,
  now: number,
): Promise<RestorePointSummary | null> {
  const restorePoint = await findLatestRestorePoint(executor);
  const isExpired = restorePoint?.recordCount === 0 && now - restorePoint.createdAt >= DAY_MS;
  return isExpired ? null : restorePoint;
}
