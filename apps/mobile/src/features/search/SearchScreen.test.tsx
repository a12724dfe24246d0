import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { enterText, pressControl, renderApp } from "@meantime/dev/testing/renderApp";
import { DAY_MS } from "@meantime/domain";
import { screen } from "@testing-library/react-native";

/** One record a day, newest first; the one at `noteIndex` says "headache". */
function buildHistory(count, noteIndex) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord(parseLocalTime("2027-01-14 08:00") - index * DAY_MS, {
      value: index,
      note: index === noteIndex ? "headache" : null,
    }),
  );
}

async function searchFor(text, records) {
  const topics = [buildTopic({ recordType: "numberNote", noteOptional: true })];
  await renderApp({ topics, records, url: "meantime://search" });
  await enterText("Search topics, notes and numbers", text);
}

it("acceptance check 9: a search result opens Topic Detail with its record highlighted", async () => {
  await searchFor("HEAD", buildHistory(300, 200));

  await pressControl(/headache/);

  expect(
    await screen.findByRole("button", { name: /200 ml · headache/, selected: true }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Water" })).toBeOnTheScreen();
});

it("returns from a search result to the latest logs", async () => {
  await searchFor("HEAD", buildHistory(300, 200));
  await pressControl(/headache/);

  await pressControl("Latest");

  expect(screen.getByRole("button", { name: /08:00 · 0 ml/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Latest" })).toBeNull();
});

it("stays at the neighbouring records when the highlighted one is deleted", async () => {
  await searchFor("HEAD", buildHistory(300, 200));
  await pressControl(/headache/);
  await pressControl(/headache/);

  await pressControl("Delete");

  expect(screen.getByRole("button", { name: /201 ml/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /headache/ })).toBeNull();
});

it("says No matches when nothing matches", async () => {
  await searchFor("zebra", buildHistory(3, 1));

  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

it("says when the limit cuts the list", async () => {
  const records = buildHistory(201, -1).map((record) => ({ ...record, value: 5 }));

  await searchFor("5", records);

  expect(screen.getByText(/Only the first 200 matches/)).toBeOnTheScreen();
});
