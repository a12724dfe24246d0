import { openNodeSqlite } from "@meantime/dev/nodeSqlite";
import { describe, expect, it } from "vitest";

import { createDatabase, NewerDatabaseError } from "./database";
import { isStorageFullError } from "./storageErrors";

const CREATE_ITEMS = "CREATE TABLE items (name TEXT)";
const INSERT_ITEM = "INSERT INTO items VALUES ($name)";

function openDatabase(migrations = [CREATE_ITEMS], connection = openNodeSqlite()) {
  return createDatabase(async () => connection, migrations);
}

async function listNames(executor) {
  return (await executor.query("SELECT name FROM items")).map((row) => row.name);
}

describe("opening", () => {
  it("turns foreign keys on", async () => {
    expect(await openDatabase().query("PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }]);
  });

  it("tries again after a failure", async () => {
    let attemptCount = 0;
    const database = createDatabase(async () => {
      if (++attemptCount === 1) throw new Error("unable to open database file");
      return openNodeSqlite();
    }, [CREATE_ITEMS]);
    await expect(listNames(database)).rejects.toThrow("unable to open");

    expect(await listNames(database)).toEqual([]);
  });
});

describe("migrations", () => {
  async function createVersionOneConnection() {
    const connection = openNodeSqlite();
    await openDatabase([CREATE_ITEMS], connection).run(INSERT_ITEM, { name: "kept" });
    return connection;
  }

  it("runs only the scripts that are new", async () => {
    const connection = await createVersionOneConnection();

    const database = openDatabase([CREATE_ITEMS, "INSERT INTO items VALUES ('added')"], connection);

    expect(await listNames(database)).toEqual(["kept", "added"]);
  });

  it("rolls a failing script back whole", async () => {
    const connection = await createVersionOneConnection();

    const database = openDatabase([CREATE_ITEMS, "DELETE FROM items; NOT SQL"], connection);

    await expect(listNames(database)).rejects.toThrow("syntax error");
    expect(await listNames(connection)).toEqual(["kept"]);
  });

  it("refuses a database from a newer release", async () => {
    const connection = await createVersionOneConnection();

    await expect(listNames(openDatabase([], connection))).rejects.toThrow(NewerDatabaseError);
  });
});

describe("transactions", () => {
  it("keeps a concurrent write out of a transaction that rolls back", async () => {
    const database = openDatabase();

    await Promise.allSettled([
      database.runTransaction(async (executor) => {
        await executor.run(INSERT_ITEM, { name: "rolled back" });
        throw new Error("injected failure");
      }),
      database.run(INSERT_ITEM, { name: "concurrent" }),
    ]);

    expect(await listNames(database)).toEqual(["concurrent"]);
  });

  it("reports a full disk and keeps the earlier rows", async () => {
    const database = openDatabase();
    await database.run(INSERT_ITEM, { name: "kept" });
    await database.query("PRAGMA max_page_count = 2");

    const write = database.runTransaction((executor) =>
      executor.run(INSERT_ITEM, { name: "x".repeat(100_000) }),
    );

    await expect(write).rejects.toSatisfy(isStorageFullError);
    expect(await listNames(database)).toEqual(["kept"]);
  });
});
