// Prints the size of each bundle in a production export, and fails if a bundle contains development code.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { findDevelopmentModules } from './find-development-modules.ts';

const platformSchema = z.object({
  bundle: z.string().endsWith('.hbc', 'The bundle must be Hermes bytecode.'),
});
const metadataSchema = z.object({ fileMetadata: z.object({ ios: platformSchema, android: platformSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

const exportDirectory = z
  .string('Usage: tsx dev/release-check/main.ts EXPORT_DIRECTORY')
  .parse(process.argv[2]);
const { fileMetadata } = metadataSchema.parse(await readJson(path.join(exportDirectory, 'metadata.json')));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(exportDirectory, bundle);
  const { size } = await stat(bundlePath);
  const { sources } = sourceMapSchema.parse(await readJson(`${bundlePath}.map`));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`);

  for (const modulePath of findDevelopmentModules(sources)) {
    console.error(`The ${platform} bundle contains the development module ${modulePath}.`);
    process.exitCode = 1;
  }
}
