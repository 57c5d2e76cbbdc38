import { DEFAULT_RATE_LIMITS, type RateLimit, type RateLimits } from '../src/auth/rateLimits.ts';

const HIGH_LIMIT: RateLimit = { maxCount: 100_000, windowMinutes: 15 };

/** Tests create many accounts from one address and reuse phone numbers. The limits per account are production's. */
export const DEV_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  authAttemptsPerAddress: HIGH_LIMIT,
  codesPerAddress: HIGH_LIMIT,
  codesPerDestination: HIGH_LIMIT,
  dailyCodesPerDestination: HIGH_LIMIT,
};
