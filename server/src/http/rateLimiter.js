import { RateLimiterPostgres } from "rate-limiter-flexible";
import { RateLimitError } from "./errors.js";

// The library's `block` stores maxCount + 1, which concurrent refunds would lower below the limit again.
const LOCKED_COUNT = 1_000_000;

/**
 * @typedef {object} RateLimit
 * @property {string} name
 * @property {number} maxCount Allowed count per key and window.
 * @property {number} windowSeconds
 * @property {number} [lockSeconds] Duration of `lock`.
 * @property {string} [errorCode]
 */

function createRateLimitError(limit, remainingWindowMs) {
  const retryAfterSeconds = Math.min(
    Math.ceil(remainingWindowMs / 1000),
    limit.lockSeconds ?? limit.windowSeconds,
  );
  return new RateLimitError(
    limit.errorCode ?? "RATE_LIMITED",
    `limit=${limit.name} reached maxCount=${limit.maxCount}`,
    retryAfterSeconds,
  );
}

/** Counts in PostgreSQL through `pool`, so its methods must not be called inside a transaction. */
export function createRateLimiter({ pool, keyring }) {
  const limitersByName = new Map();

  function getLimiter({ name, maxCount, windowSeconds }) {
    if (!limitersByName.has(name)) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      limitersByName.set(name, limiter);
    }
    return limitersByName.get(name);
  }

  /** Reverts one `consume`. */
  async function refund(limit, key) {
    await getLimiter(limit).reward(keyring.hash(key));
  }

  /** Counts one use of `key` and returns the remaining count. Throws RateLimitError past `limit`. */
  async function consume(limit, key) {
    const { consumedPoints, remainingPoints, msBeforeNext } = await getLimiter(
      limit,
    ).penalty(keyring.hash(key));
    if (consumedPoints <= limit.maxCount) {
      return remainingPoints;
    }

    await refund(limit, key);
    // The request that reached the limit may have failed before it called `lock`.
    if (limit.lockSeconds && msBeforeNext > limit.lockSeconds * 1000) {
      await lock(limit, key);
    }
    throw createRateLimitError(limit, msBeforeNext);
  }

  /** Throws when `consume` would, and counts nothing. */
  async function assertBelowLimit(limit, key) {
    const counter = await getLimiter(limit).get(keyring.hash(key));
    if (counter && counter.consumedPoints >= limit.maxCount) {
      throw createRateLimitError(limit, counter.msBeforeNext);
    }
  }

  /** Makes `consume` throw for `limit.lockSeconds`. A new window starts afterwards. */
  async function lock(limit, key) {
    await getLimiter(limit).set(
      keyring.hash(key),
      LOCKED_COUNT,
      limit.lockSeconds,
    );
  }

  return { consume, assertBelowLimit, refund, lock };
}
