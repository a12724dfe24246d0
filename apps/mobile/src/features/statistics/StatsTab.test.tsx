import { buildRecord, buildTopic } from "@meantime/dev/builders";
import {
  pressControl,
  renderApp,
  returnToForeground,
  waitForIdle,
} from "@meantime/dev/testing/renderApp";
import { DAY_MS, MINUTE_MS } from "@meantime/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { publishDataChange } from "../../usecases/dataChanges";

async function selectTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
  await waitForIdle();
}

/** Opens a tab of the topic "water" on Thursday 2027-01-14 at 15:20. */
async function openTab(name, valuesByTime, topicOverrides = {}) {
  const services = await renderApp({
    url: "meantime://topics/water",
    topics: [buildTopic(topicOverrides)],
    records: Object.entries(valuesByTime).map(([time, value]) => buildRecord(time, { value })),
  });
  await selectTab(name);
  return services;
}

/** Returns a function that counts the interval queries, which read the whole history, since now. */
function spyOnHistoryQueries({ database }) {
  const query = jest.spyOn(database, "query");
  return () => query.mock.calls.filter(([sql]) => sql.includes("longestMs")).length;
}

describe("Stats tab", () => {
  it("acceptance check 6: records on the last 3 days give a streak of 3", async () => {
    await openTab("Stats", { "2027-01-12 09:00": 1, "2027-01-13 09:00": 1, "2027-01-14 09:00": 1 });
    expect(await screen.findByLabelText("Current streak · 3 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Longest streak · 3 days")).toBeOnTheScreen();
  });

  it("acceptance check 7: 2 and 3 logged on Monday give Monday a bar of 5", async () => {
    await openTab("Stats", { "2027-01-11 08:00": 2, "2027-01-11 19:00": 3 });
    expect(screen.getByRole("button", { name: "Mon, 11 Jan · 5 ml" })).toBeOnTheScreen();
  });

  it("selects the period whose bar is tapped in the comparison chart", async () => {
    await openTab("Stats", { "2027-01-05 08:00": 40, "2027-01-11 08:00": 2 });
    await pressControl("4 Jan – 10 Jan · 40 ml");
    expect(
      screen.getByRole("img", { name: "Chart: Sum · 4 Jan – 10 Jan. Lowest 0 ml, highest 40 ml." }),
    ).toBeOnTheScreen();
  });

  it("omits the comparison chart until an earlier period has a record", async () => {
    await openTab("Stats", { "2027-01-11 08:00": 2 });
    expect(screen.queryByRole("heading", { name: "Week by week" })).toBeNull();
  });

  it("keeps the current period in the comparison chart after a change of period length", async () => {
    await openTab("Stats", { "2026-12-05 08:00": 40, "2027-01-11 08:00": 2 });
    await pressControl("Month", "radio");
    await pressControl("Previous period");
    await pressControl("Year", "radio");
    expect(screen.getByRole("button", { name: "2027 · 2 ml" })).toBeOnTheScreen();
  });

  it("pages back no further than the first record", async () => {
    await openTab("Stats", { "2027-01-05 08:00": 40 });
    await pressControl("Previous period");
    expect(screen.getByRole("button", { name: "Previous period" })).toBeDisabled();
  });

  it("opens a cumulative topic on its last value, with the change since the first log", async () => {
    const weights = { "2026-11-02 08:00": 78.2, "2027-01-14 08:00": 72.9 };
    await openTab("Stats", weights, { cumulative: true, unit: "kg" });
    expect(screen.getByRole("radio", { name: "Last value" })).toBeChecked();
    expect(screen.getByText("−5.3 kg since first log")).toBeOnTheScreen();
  });

  it("opens a cumulative topic on the week of its last record", async () => {
    const readings = { "2026-11-02 08:00": 100, "2027-01-08 08:00": 512 };
    await openTab("Stats", readings, { cumulative: true });
    expect(screen.getByText("+412 ml since first log")).toBeOnTheScreen();
  });

  it("rolls over to the new day", async () => {
    const { clock } = await openTab("Stats", { "2027-01-14 08:00": 7 });
    await pressControl("Day", "radio");
    clock.advanceTime(DAY_MS);
    await returnToForeground();
    expect(
      screen.getByRole("img", { name: "Chart: Sum · Today. Lowest 0 ml, highest 0 ml." }),
    ).toBeOnTheScreen();
  });

  it("reloads whole-history figures after a write only once the tab is visible again", async () => {
    const services = await openTab("Stats", { "2027-01-14 08:00": 7 });
    await selectTab("Timeline");
    const countHistoryQueries = spyOnHistoryQueries(services);
    await act(() => publishDataChange(services));
    await waitForIdle();
    const hiddenQueryCount = countHistoryQueries();
    await selectTab("Stats");
    expect([hiddenQueryCount, countHistoryQueries()]).toEqual([0, 1]);
  });

  it("reruns no whole-history query for paging or the minute tick", async () => {
    const services = await openTab("Stats", { "2027-01-05 08:00": 7 });
    await screen.findByLabelText("Total logs · 1");
    const countHistoryQueries = spyOnHistoryQueries(services);
    await pressControl("Previous period");
    services.clock.advanceTime(MINUTE_MS);
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
    expect(countHistoryQueries()).toBe(0);
  });
});

describe("Interval tab", () => {
  it("acceptance check 5: records at 08:00 and 10:30 show 2h 30m", async () => {
    await openTab("Interval", { "2027-01-14 08:00": 1, "2027-01-14 10:30": 1 });
    expect(screen.getByLabelText("2 hours 30 minutes · Today, 08:00 – 10:30")).toHaveTextContent(
      /^2h 30m/,
    );
  });

  it("needs at least 2 logs", async () => {
    await openTab("Interval", { "2027-01-14 08:00": 1 });
    expect(screen.getByRole("heading", { name: "Need at least 2 logs" })).toBeOnTheScreen();
  });

  it("says when the next log is expected", async () => {
    const hours = ["04", "06", "08", "10", "12", "14"];
    await openTab(
      "Interval",
      Object.fromEntries(hours.map((hour) => [`2027-01-14 ${hour}:00`, 1])),
    );
    expect(screen.getByText("Next around 16:00")).toBeOnTheScreen();
  });
});
