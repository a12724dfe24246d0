import type { Category, Topic } from "@meantime/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { listCategories } from "../../repositories/categoryRepository";
import { listTopics } from "../../repositories/topicRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

export type CategoriesAndTopics = { categories: Category[]; topics: Topic[] };

/**
 * `categoryId` gives a category's screen a query of its own. The list's cached result can predate a
 * category that was created a moment ago.
 */
export function useCategoriesAndTopics(categoryId?: string): UseQueryResult<CategoriesAndTopics> {
  return useDatabaseQuery(["categoriesAndTopics", categoryId], async (executor) => ({
    categories: await listCategories(executor),
    topics: await listTopics(executor),
  }));
}
