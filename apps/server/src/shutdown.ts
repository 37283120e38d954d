import { once, withTimeout } from 'es-toolkit';
import type { App } from './http/App';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_POLL_MS = 50;

/** On SIGTERM or SIGINT, finishes the requests in progress, closes dependencies and exits. */
export function closeOnSignal(app: App, closeDependencies: () => Promise<unknown>): void {
  const closeServer = once(async () => {
    app.log.info('Shutting down');
    // A keep-alive connection that is busy now would stay open after its response.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    try {
      await withTimeout(() => app.close().then(closeDependencies), SHUTDOWN_TIMEOUT_MS);
      process.exit(0);
    } catch (error) {
      app.log.error({ err: error }, 'Shutdown failed');
      process.exit(1);
    }
  });
  process.on('SIGTERM', closeServer).on('SIGINT', closeServer);
}
