import { describe, expect, it } from "vitest";

import { parseConfig } from "./config";

const DATABASE_URL = "postgres://meantime:secret@localhost/meantime";

describe("parseConfig", () => {
  it("uses defaults for unset and empty variables", () => {
    expect(parseConfig({ DATABASE_URL, PORT: "" })).toEqual({
      DATABASE_URL,
      PORT: 8787,
      RATE_LIMIT_PER_MINUTE: 600,
      TRUSTED_PROXY_COUNT: 0,
      LOG_LEVEL: "info",
    });
  });

  it("requires DATABASE_URL", () => {
    expect(() => parseConfig({})).toThrow("DATABASE_URL");
  });

  it("names an invalid variable", () => {
    expect(() => parseConfig({ DATABASE_URL, PORT: "http" })).toThrow("PORT");
  });
});
