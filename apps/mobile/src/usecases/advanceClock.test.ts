import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { QueryObserver } from "@tanstack/react-query";
import { expect, it, onTestFinished, vi } from "vitest";

import { useClockStore } from "../state/clockStore";
import { queryClient } from "../state/queryClient";
import { advanceClock } from "./advanceClock";

async function countRefetches({ from, to, records }) {
  const services = await createNodeServices({ topics: [buildTopic()], records, now: to });
  useClockStore.setState({ now: parseLocalTime(from) });
  const queryFn = vi.fn(async () => "fetched");
  const observer = new QueryObserver(queryClient, {
    queryKey: [from, to],
    queryFn,
    initialData: "cached",
  });
  onTestFinished(observer.subscribe(() => {}));

  await advanceClock(services);

  return queryFn.mock.calls.length;
}

it("reruns no query on an ordinary minute", async () => {
  const records = [buildRecord("2027-01-14 15:20"), buildRecord("2027-01-14 15:22")];

  expect(await countRefetches({ from: "2027-01-14 15:20", to: "2027-01-14 15:21", records })).toBe(
    0,
  );
});

it("reruns the queries at midnight", async () => {
  expect(await countRefetches({ from: "2027-01-14 23:59", to: "2027-01-15 00:00" })).toBe(1);
});

it("reruns the queries when a scheduled record comes due", async () => {
  const records = [buildRecord("2027-01-14 16:00")];

  expect(await countRefetches({ from: "2027-01-14 15:59", to: "2027-01-14 16:00", records })).toBe(
    1,
  );
});

it("reruns the queries when the clock is set back", async () => {
  expect(await countRefetches({ from: "2027-01-14 15:20", to: "2027-01-14 12:00" })).toBe(1);
});
