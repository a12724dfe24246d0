import { expect, test } from "@playwright/test";

const DEMO_URL = "/?dataset=demo&now=2027-01-14 15:20&server=fake";

test("a list that another screen covers loads no further pages", async ({ page }) => {
  await page.goto(DEMO_URL);
  await page.getByRole("button", { name: "Log 250 ml to Water now" }).click();
  await page.getByRole("button", { name: "Water", exact: true }).click();
  await page.getByRole("button", { name: "after the previous log" }).first().waitFor();
  await page.evaluate(() => {
    const { database } = window.preview.services;
    const { query } = database;
    window.pageQueryCount = 0;
    database.query = (sql, parameters) => {
      if (sql.includes("previousLoggedAt")) window.pageQueryCount++;
      return query(sql, parameters);
    };
  });

  await page.getByRole("button", { name: "Edit topic" }).click();
  await page.getByRole("button", { name: "Delete topic" }).click();
  await page.getByRole("dialog").waitFor();

  expect(await page.evaluate(() => window.pageQueryCount)).toBe(0);
});

test("a new topic is scrolled into view", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await page.goto(DEMO_URL);
  await page.getByRole("button", { name: "New topic" }).click();
  await page.getByRole("button", { name: "Sleep" }).click();

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: "Add log to Sleep" })).toBeInViewport();
});

test("a double tap on Back goes back one screen", async ({ page }) => {
  await page.goto(DEMO_URL);
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Backup & Export" }).click();

  await page.getByRole("button", { name: "Back", exact: true }).dblclick();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
