import {
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";

import type { SqlExecutor } from "../db/database";
import { runQuery } from "./runQuery";
import { useServices } from "./servicesContext";

/** Reads SQLite. `load` receives the time at which it runs, so `queryKey` must not contain it. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  load: (executor: SqlExecutor, now: number) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => runQuery(services, load), ...options });
}
