import closeWithGrace from 'close-with-grace';
import type pg from 'pg';
import { CommandError } from '../command.ts';
import type { Config } from '../config.ts';
import type { HttpServer } from './create-http-server.ts';

const shutdownTimeoutMs = 25_000;

/** Listens until SIGTERM or SIGINT, then finishes the requests in flight, closes `pool` and exits. */
export async function serveUntilSignal(
  server: HttpServer,
  pool: pg.Pool,
  { host, port }: Pick<Config, 'host' | 'port'>,
): Promise<void> {
  closeWithGrace({ delay: shutdownTimeoutMs }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Uncaught error');
    server.log.info({ signal }, 'Shutting down');
    await server.close();
    await pool.end();
  });

  await server.ready();
  try {
    await server.listen({ host, port });
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new CommandError(`Cannot listen on ${host}:${port} (${reason}). Set HOST or PORT.`, { cause });
  }
}
