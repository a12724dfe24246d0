import type { Category, Topic } from "@meantime/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { listCategories } from "../../repositories/categoryRepository";
import { listTopics } from "../../repositories/topicRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

export type CategoriesAndTopics = { categories: Category[]; topics: Topic[] };

export function useCategoriesAndTopics(): UseQueryResult<CategoriesAndTopics> {
  return useDatabaseQuery(["categoriesAndTopics"], async (executor) => ({
    categories: await listCategories(executor),
    topics: await listTopics(executor),
  }));
}
