import { describe, expect, it } from "vitest";

import { validateReleaseEnvironment } from "./releaseEnvironment";

function createValidation(command, nodeEnv, serverUrl) {
  const env = { NODE_ENV: nodeEnv, EXPO_PUBLIC_BACKUP_SERVER_URL: serverUrl };
  return () => validateReleaseEnvironment(["node", "expo", command], env);
}

describe("validateReleaseEnvironment", () => {
  it.each(["export:embed", "run:android", "run:ios"])(
    "fails a release by %s that has no server address",
    (command) => {
      expect(createValidation(command, "production", undefined)).toThrow(
        'requires EXPO_PUBLIC_BACKUP_SERVER_URL to be an https URL, but it is ""',
      );
    },
  );

  it.each(["http://backup.example.com", "backup.example.com", "https://"])(
    "fails a release whose server address is %s",
    (serverUrl) => {
      expect(createValidation("export:embed", "production", serverUrl)).toThrow(serverUrl);
    },
  );

  it("accepts a release with an https address", () => {
    expect(
      createValidation("export:embed", "production", "https://backup.example.com/meantime"),
    ).not.toThrow();
  });

  it.each([
    ["export", "production"],
    ["prebuild", "development"],
    ["run:android", "development"],
  ])("needs no address for %s in %s", (command, nodeEnv) => {
    expect(createValidation(command, nodeEnv, undefined)).not.toThrow();
  });
});
