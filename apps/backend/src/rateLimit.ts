import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context, MiddlewareHandler } from "hono";
import { rateLimiter } from "hono-rate-limiter";

import type { Config } from "./config";

/** Limits requests per client address. Each instance keeps its own counters. */
export function createRateLimit(config: Config): MiddlewareHandler {
  return rateLimiter({
    windowMs: 60_000,
    limit: config.RATE_LIMIT_PER_MINUTE,
    keyGenerator: (context) => getClientAddress(context, config.TRUSTED_PROXY_COUNT),
    message: { error: `More than ${config.RATE_LIMIT_PER_MINUTE} requests in one minute` },
  });
}

/** Each trusted proxy appends its peer to X-Forwarded-For; earlier entries may be forged. */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const peerAddress = getConnInfo(context).remote.address ?? "";
  if (trustedProxyCount === 0) return peerAddress;
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",");
  return forwardedAddresses?.at(-trustedProxyCount)?.trim() ?? peerAddress;
}
