import { z } from "zod";

/**
 * The Expo commands that put a bundle into a native binary. Gradle and Xcode call `export:embed`;
 * `run:*` bundles ahead of them. Each sets NODE_ENV and loads .env files before reading the config.
 */
const EMBEDDING_COMMANDS = ["export:embed", "run:android", "run:ios"];

const serverUrlSchema = z.url({ protocol: /^https$/ });

/** Throws when `argv` builds a native release and `env` names no https backup server. */
export function validateReleaseEnvironment(
  argv: string[],
  env: Record<string, string | undefined>,
): void {
  const isNativeRelease =
    env.NODE_ENV === "production" && EMBEDDING_COMMANDS.some((command) => argv.includes(command));
  const serverUrl = env.EXPO_PUBLIC_BACKUP_SERVER_URL ?? "";
  if (isNativeRelease && !serverUrlSchema.safeParse(serverUrl).success) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_BACKUP_SERVER_URL to be an https URL, but it is "${serverUrl}". Set it in the environment or in apps/mobile/.env.`,
    );
  }
}
