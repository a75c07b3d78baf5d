import type { User } from '@medq/core';
import type { FastifyInstance, FastifyRequest, HTTPMethods } from 'fastify';
import { findSession, isVerifiedPharmacist } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { ApiError } from './errors';
import { createRateLimits } from './rate-limits';
import type { Access } from './routes';

export interface DeclaredRoute {
  method: HTTPMethods;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyInstance {
    declaredRoutes: DeclaredRoute[];
  }
}

export const notVerified = () =>
  new ApiError(403, 'not_verified', 'An admin has to verify your license before you can review questions.');

function authorise(user: User, access: Access): void {
  if (access === 'admin' && user.role !== 'admin')
    throw new ApiError(403, 'forbidden', 'Only an admin can do this.');
  if (access === 'pharmacist' && !isVerifiedPharmacist(user)) {
    throw user.role === 'pharmacist'
      ? notVerified()
      : new ApiError(403, 'forbidden', 'Only a pharmacist can do this.');
  }
}

function tokenOf(request: FastifyRequest, inQuery: boolean | undefined): string | undefined {
  const queried = inQuery && (request.query as { token?: unknown }).token;
  return typeof queried === 'string'
    ? queried
    : /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Applies each route's stated access and rate limit before its body is read. */
export async function guardRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  const checkRate = await createRateLimits(app, context.config);
  app.decorateRequest('session');
  app.decorate('declaredRoutes', []);

  app.addHook('onRoute', ({ method, url, config }) => {
    const access = config?.access;
    if (!access) throw new Error(`${String(method)} ${url} does not state its access.`);
    app.declaredRoutes.push(...[method].flat().map((each) => ({ method: each, url, access })));
  });

  app.addHook('onRequest', async (request, reply) => {
    // Only the handler for unknown addresses has no stated access.
    const { access = 'public', rate, tokenInQuery } = request.routeOptions.config;
    const token = access === 'public' ? undefined : tokenOf(request, tokenInQuery);
    const session = token ? await findSession(context, token) : undefined;
    if (session) request.session = session;
    if (checkRate && rate !== 'unlimited') await checkRate(request, reply, rate);
    if (access === 'public') return;
    if (!session) throw new ApiError(401, 'signed_out', 'Your session has ended. Sign in again.');
    authorise(session.user, access);
  });
}
