import type { Category } from "@meantime/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { listCategories } from "../../repositories/categoryRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

export function useCategories(): UseQueryResult<Category[]> {
  return useDatabaseQuery(["categories"], listCategories);
}
