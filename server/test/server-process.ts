import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const repositoryDirectory = fileURLToPath(new URL('../..', import.meta.url));

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Starts a TypeScript entry point, given relative to the repository, in a process of its own. */
export function spawnEntryPoint(entryPath: string, variables: Record<string, string>, args: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    cwd: repositoryDirectory,
    env: { ...process.env, ...variables },
  });
  let stderr = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (stderr += text));
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, stderr }));
  return { child, exit };
}

/** Starts the production server on an ephemeral loopback port, and resolves when it listens. */
export async function startServerProcess(
  databaseUrl: string,
  variables: Record<string, string> = {},
  entryPath = 'server/src/main.ts',
) {
  const { child, exit } = spawnEntryPoint(entryPath, {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '1000000000',
    ...variables,
  });

  /** Sends `signal`, and resolves when the process has exited. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exit;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /listening at (http:[^"\s]+)/.exec(line)?.[1];
    if (!url) continue;
    // The process would block on a full pipe if nothing read its log.
    setImmediate(() => child.stdout.resume());
    return { url, child, stop };
  }
  throw new Error(`${entryPath} exited before it listened: ${(await exit).stderr}`);
}
