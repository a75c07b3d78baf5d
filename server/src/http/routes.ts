import { idSchema } from '@medq/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Session } from '../accounts/sessions';
import type { ServerContext } from '../context';

/** Who may call a route. `pharmacist` means a verified one. Whose data it is, the route checks for itself. */
export type Access = 'public' | 'signedIn' | 'pharmacist' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required: the server does not start with a route that leaves it out. */
    access?: Access;
    /** A stricter rate limit than the general one, or none. */
    rate?: 'signIn' | 'costly' | 'unlimited';
    /** Browsers cannot set headers on a WebSocket handshake. */
    tokenInQuery?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

/** One area's routes. */
export type Routes = FastifyPluginAsyncZod<ServerContext>;

export const idParams = z.object({ id: idSchema });
export const noContent = { 204: z.undefined().describe('Done') };
