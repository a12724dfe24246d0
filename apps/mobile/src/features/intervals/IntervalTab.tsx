import type { Topic } from "@meantime/domain";

export function IntervalTab(_props: { topic: Topic }): null {
  return null;
}
