import { defineConfig } from "vitest/config";

/** Clock changes at midnight (Havana, Santiago), by 30 minutes (Lord Howe), and +05:45 all year. */
const AWKWARD_TIME_ZONES = [
  "America/Havana",
  "America/Santiago",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "app",
          include: ["{packages,apps/mobile,dev}/**/*.test.ts"],
          env: { TZ: "Europe/Berlin" },
        },
      },
      ...AWKWARD_TIME_ZONES.map((timeZone) => ({
        extends: true as const,
        test: {
          name: timeZone,
          include: ["{packages,apps/mobile}/**/*.zones.test.ts"],
          env: { TZ: timeZone },
        },
      })),
      { extends: true, test: { name: "backend", include: ["apps/backend/**/*.test.ts"] } },
    ],
  },
});
