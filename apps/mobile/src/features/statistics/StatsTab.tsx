import type { Topic } from "@meantime/domain";

export function StatsTab(_props: { topic: Topic }): null {
  return null;
}
