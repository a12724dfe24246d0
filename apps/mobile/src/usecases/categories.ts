import { type Category, foldSearchText } from "@meantime/domain";

import type { AppServices } from "../platform/appServices";
import { listCategories, upsertCategory } from "../repositories/categoryRepository";
import { getNextSortOrder } from "../repositories/sortOrderRepository";
import { commitChange } from "./dataChanges";

/** Returns the existing category when one has `name` already, ignoring case. */
export function createCategory(services: AppServices, name: string): Promise<Category> {
  return commitChange(services, async (executor) => {
    const categories = await listCategories(executor);
    const existing = categories.find(
      (category) => foldSearchText(category.name) === foldSearchText(name),
    );
    if (existing) return existing;
    const sortOrder = await getNextSortOrder(executor, "categories");
    const category = { id: services.device.createId(), name, sortOrder };
    await upsertCategory(executor, category);
    return category;
  });
}
