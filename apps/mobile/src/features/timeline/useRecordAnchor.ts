import { useState } from "react";

import { findRecord } from "../../repositories/recordRepository";
import { getRecordKey, type RecordKey } from "../../repositories/timelineRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

type RecordAnchorQuery = {
  data: RecordKey | null | undefined;
  isError: boolean;
  refetch(): unknown;
};

/**
 * The timeline position of `recordId`; null when it never existed. It follows a change of the
 * record's time, and keeps its last value when the record is deleted.
 */
export function useRecordAnchor(recordId: string): RecordAnchorQuery {
  const { data, isError, refetch } = useDatabaseQuery(["recordKey", recordId], async (executor) => {
    const record = await findRecord(executor, recordId);
    return record && getRecordKey(record);
  });
  const [lastKey, setLastKey] = useState(data);
  if (data && data !== lastKey) setLastKey(data);
  return { data: lastKey ?? data, isError, refetch };
}
