import type { TopicDraft } from "@meantime/domain";

import type { AppServices } from "../platform/appServices";
import { getNextSortOrder, updateSortOrders } from "../repositories/sortOrderRepository";
import { deleteTopicRow, findTopic, upsertTopic } from "../repositories/topicRepository";
import { commitChange } from "./dataChanges";

/** Creates the topic `id` at the end of the list, or updates it. Its records are never altered. */
export function saveTopic(services: AppServices, id: string, draft: TopicDraft): Promise<void> {
  const now = services.clock.getTime();
  return commitChange(services, async (executor) => {
    const original = await findTopic(executor, id);
    await upsertTopic(executor, {
      ...draft,
      id,
      sortOrder: original?.sortOrder ?? (await getNextSortOrder(executor, "topics")),
      createdAt: original?.createdAt ?? now,
      updatedAt: now,
    });
  });
}

export function deleteTopic(services: AppServices, id: string): Promise<void> {
  return commitChange(services, (executor) => deleteTopicRow(executor, id));
}

export function reorderTopics(services: AppServices, orderedIds: string[]): Promise<void> {
  return commitChange(services, (executor) => updateSortOrders(executor, "topics", orderedIds));
}
