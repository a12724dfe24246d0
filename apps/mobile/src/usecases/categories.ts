import { type Category, foldSearchText } from "@meantime/domain";

import type { SqlExecutor } from "../db/database";
import type { AppServices } from "../platform/appServices";
import {
  deleteCategoryRow,
  listCategories,
  updateCategoryName,
  updateTopicCategory,
  upsertCategory,
} from "../repositories/categoryRepository";
import { getNextSortOrder, updateSortOrders } from "../repositories/sortOrderRepository";
import { commitChange } from "./dataChanges";

export class DuplicateCategoryNameError extends Error {}

async function listCategoriesNamed(executor: SqlExecutor, name: string): Promise<Category[]> {
  const categories = await listCategories(executor);
  return categories.filter((category) => foldSearchText(category.name) === foldSearchText(name));
}

/** Returns the existing category when one has `name` already, ignoring case. */
export function createCategory(services: AppServices, name: string): Promise<Category> {
  return commitChange(services, async (executor) => {
    const [existing] = await listCategoriesNamed(executor, name);
    if (existing) return existing;
    const sortOrder = await getNextSortOrder(executor, "categories");
    const category = { id: services.device.createId(), name, sortOrder };
    await upsertCategory(executor, category);
    return category;
  });
}

/** Rejects with DuplicateCategoryNameError when another category has `name`, ignoring case. */
export function renameCategory(services: AppServices, id: string, name: string): Promise<void> {
  return commitChange(services, async (executor) => {
    const duplicate = (await listCategoriesNamed(executor, name)).find((other) => other.id !== id);
    if (duplicate) throw new DuplicateCategoryNameError(`name is used by category ${duplicate.id}`);
    await updateCategoryName(executor, id, name);
  });
}

/** The category's topics become uncategorised and keep their records. */
export function deleteCategory(services: AppServices, id: string): Promise<void> {
  return commitChange(services, (executor) => deleteCategoryRow(executor, id));
}

export function reorderCategories(services: AppServices, orderedIds: string[]): Promise<void> {
  return commitChange(services, (executor) => updateSortOrders(executor, "categories", orderedIds));
}

/** A null `categoryId` makes the topic uncategorised. */
export function setTopicCategory(
  services: AppServices,
  topicId: string,
  categoryId: string | null,
): Promise<void> {
  const now = services.clock.getTime();
  return commitChange(services, (executor) =>
    updateTopicCategory(executor, topicId, categoryId, now),
  );
}
