import { buildTopic } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { launchApp, pressControl, renderApp } from "@meantime/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

describe("a database that will not open", () => {
  async function launchWithUnreadableDatabase() {
    const services = await createNodeServices({ topics: [buildTopic()] });
    services.sqlFaults.fault = { pattern: /./, message: "unable to open database file" };
    await launchApp(services);
    return services;
  }

  it("says that nothing has been deleted", async () => {
    await launchWithUnreadableDatabase();

    expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  });

  it("shows the data after a successful retry", async () => {
    const { sqlFaults } = await launchWithUnreadableDatabase();
    sqlFaults.fault = null;

    await pressControl("Try again");

    expect(screen.getByRole("button", { name: "Water" })).toBeOnTheScreen();
  });
});

it.each(["meantime://topics/deleted", "meantime://topics/deleted/log"])(
  "lands on Home with a message from the stale link %s",
  async (url) => {
    await renderApp({ url });

    expect(await screen.findByRole("button", { name: "Use a template" })).toBeOnTheScreen();
    expect(screen.getByText("That topic no longer exists")).toBeOnTheScreen();
  },
);

describe("a changed setting", () => {
  it.each([
    ["12-hour", "3:20 PM"],
    ["Y-M-D", "2027-01-14"],
    ["Sunday", "10 Jan – 16 Jan"],
  ])("shows %s at once as the example %s", async (option, expectedExample) => {
    await renderApp({ url: "meantime://settings", now: "2027-01-14 15:20" });

    await pressControl(option, "radio");

    expect(screen.getByText(expectedExample)).toBeOnTheScreen();
  });
});
