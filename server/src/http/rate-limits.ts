import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Session } from '../accounts/sessions';
import { DEFAULT_RATE_LIMIT, limitsAreOn, type Config } from '../config';
import { ApiError } from './errors';

/** Requests a minute, at the default general limit. */
export const STRICT_LIMITS = { signIn: 120, costly: 60, wrongPasswords: 10 };

const TRACKED_CLIENTS = 50_000;

type Limiter = ReturnType<FastifyInstance['createRateLimit']>;

/** The account, so that people behind one address do not share a limit; before sign-in, the address. */
const clientOf = (request: FastifyRequest): string =>
  (request.session as Session | undefined)?.user.id ?? normalizeIP(request.ip);

const limiterOf = (app: FastifyInstance, max: number, keyGenerator = clientOf): Limiter =>
  app.createRateLimit({ max, keyGenerator, ...{ cache: TRACKED_CLIENTS } });

async function spend(limiter: Limiter, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const limit = await limiter(request);
  if (limit.isAllowed || !limit.isExceeded) return;
  void reply.header('retry-after', limit.ttlInSeconds);
  throw new ApiError(
    429,
    'rate_limited',
    `Too many tries. Wait ${limit.ttlInSeconds} seconds and try again.`,
  );
}

export async function createRateLimits(app: FastifyInstance, config: Config) {
  if (!limitsAreOn(config)) return undefined;
  await app.register(rateLimit, { global: false });
  const perMinute = config.RATE_LIMIT_PER_MINUTE;
  // A strict limit grows with a raised general one, and never exceeds a lowered one.
  const scaled = (limit: number) => Math.min(perMinute, limit * Math.max(1, perMinute / DEFAULT_RATE_LIMIT));
  const limiters = {
    general: limiterOf(app, perMinute),
    signIn: limiterOf(app, scaled(STRICT_LIMITS.signIn)),
    costly: limiterOf(app, scaled(STRICT_LIMITS.costly)),
  };
  return (request: FastifyRequest, reply: FastifyReply, rate: keyof typeof limiters = 'general') =>
    spend(limiters[rate], request, reply);
}

/** Limits guesses at one account's password. A try is counted first, so that parallel guesses count too. */
export function limitPasswordTries(app: FastifyInstance, config: Config) {
  const limiter =
    limitsAreOn(config) &&
    limiterOf(
      app,
      STRICT_LIMITS.wrongPasswords,
      (request) => `${clientOf(request)} ${(request.body as { email?: string }).email ?? ''}`,
    );
  return async <T>(request: FastifyRequest, reply: FastifyReply, attempt: () => Promise<T>): Promise<T> => {
    if (!limiter) return attempt();
    await spend(limiter, request, reply);
    const result = await attempt();
    await limiter(request, { refund: true });
    return result;
  };
}
