import { expect, test } from "@playwright/test";

const START_URL = "/?now=2027-01-14 15:20&server=fake";

function findButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

async function createWaterTopic(page) {
  await page.goto(START_URL);
  await findButton(page, "Use a template").click();
  await findButton(page, "Water").click();
  await findButton(page, "Save").click();
}

test("the interval between two logs can be read after a reload", async ({ page }) => {
  await createWaterTopic(page);
  await findButton(page, "Add log to Water").click();
  await findButton(page, "1 hour earlier").click();
  await findButton(page, "Save").click();
  await expect(page.getByText("Water · 250 ml saved")).toBeVisible();
  await findButton(page, "Log 250 ml to Water now").click();
  await expect(page.getByText("1h after the last one")).toBeVisible();

  await page.reload();

  await findButton(page, "Water").click();
  await expect(page.getByRole("button", { name: "1 hour after the previous log" })).toBeVisible();
});

test("the dark theme survives a reload", async ({ page }) => {
  await page.goto(START_URL);
  await findButton(page, "Settings").click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS(
    "color",
    "rgb(250, 250, 249)",
  );
});

test("the demo dataset leaves the user's own database empty", async ({ page }) => {
  await page.goto(`${START_URL}&dataset=demo`);
  await expect(findButton(page, "Weight")).toBeVisible();

  await page.goto(START_URL);

  await expect(page.getByText("No topics yet")).toBeVisible();
});
