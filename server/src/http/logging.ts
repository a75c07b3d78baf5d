import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/**
 * Addresses hold tokens and search words, and an error's message can quote the text that caused it. So a request is
 * logged by its route's pattern, and an error by its kind, code and stack frames.
 */
export const loggerOptions = (config: Config) =>
  ({
    level: config.LOG_LEVEL,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      err: ({ name, code, message, stack = '' }: FastifyError) => ({
        type: name,
        code,
        message: 'withheld',
        stack: stack
          .replace(message, '')
          .split('\n')
          .filter((line) => line.startsWith('    at '))
          .join('\n'),
      }),
    },
  }) satisfies FastifyServerOptions['logger'];
