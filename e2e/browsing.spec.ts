import { expect, test } from "@playwright/test";

test("a list that another screen covers loads no further pages", async ({ page }) => {
  await page.goto("/?dataset=demo&now=2027-01-14 15:20&server=fake");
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
