import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import files from '@fastify/static';
import { ApiError } from './errors';
import type { Routes } from './routes';

/** Expo puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

export const webRoutes: Routes = async (app, { config }) => {
  const root = resolve(config.WEB_DIR);
  if (!existsSync(root)) return app.log.warn(`There is no web app at ${root}; serving the API alone.`);

  await app.register(files, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    config: { access: 'public', rate: 'unlimited' },
    schema: { hide: true },
    handler(request, reply) {
      const path = request.params['*'];
      if (path.includes('.')) return reply.sendFile(path);
      if (path === '' || request.headers.accept?.includes('text/html')) return reply.sendFile('index.html');
      throw new ApiError(404, 'not_found', 'There is nothing at this address.');
    },
  });
};
