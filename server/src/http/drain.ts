import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 7000;

/**
 * Closing waits for every connection, and clients keep theirs open after an answer or open them before they have a
 * request. So those are closed as they fall idle, and whatever is left when the grace period is over.
 */
export function drainOnClose(app: FastifyInstance): void {
  const connections = new Set<Socket>();
  app.server.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });
  app.addHook('preClose', async () => {
    const deadline = Date.now() + GRACE_MS;
    const timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of connections) if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
      if (connections.size === 0) clearInterval(timer);
    }, 50).unref();
  });
}
