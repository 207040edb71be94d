import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { devDirectory, expoCliPath, getExpoEnvironment } from './expo-cli.ts';

export interface WebBuild {
  url: string;
  close(): Promise<void>;
}

/** Exports the browser preview to a directory of its own and serves it on an ephemeral port. */
export async function serveWebBuild(): Promise<WebBuild> {
  // `expo export` accepts only an output directory inside the project.
  const parentDirectory = path.join(devDirectory, 'dist');
  await mkdir(parentDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(parentDirectory, 'web-'));
  const removeOutput = () => rm(outputDirectory, { recursive: true, force: true });

  try {
    await promisify(execFile)(
      process.execPath,
      [expoCliPath, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
      // Vitest sets NODE_ENV=test, under which Babel would compile for Jest.
      { cwd: devDirectory, env: { ...getExpoEnvironment(), NODE_ENV: 'production' } },
    );
  } catch (error) {
    await removeOutput();
    throw error;
  }

  const server = Fastify({ forceCloseConnections: true });
  server.addHook('onClose', removeOutput);
  await server.register(fastifyStatic, { root: outputDirectory });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
