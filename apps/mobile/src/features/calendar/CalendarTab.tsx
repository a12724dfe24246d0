import type { Topic } from "@meantime/domain";

export function CalendarTab(_props: { topic: Topic }): null {
  return null;
}
