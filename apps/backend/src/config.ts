import { z } from "zod";

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "Expected a postgres:// URL" }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
