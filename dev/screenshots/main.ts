// Usage: npm run screenshots -- [SCENARIO...] [es|en] [light|dark] [320|390] [large-text]
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveWebBuild } from '../web-build.ts';
import { parseFilters } from './parse-filters.ts';
import { runScenario } from './run-scenario.ts';

const outputDirectory = fileURLToPath(new URL('../../screenshots', import.meta.url));
const scenarioFiles = await readdir(new URL('scenarios', import.meta.url));
const selection = parseFilters(
  process.argv.slice(2),
  scenarioFiles.map((fileName) => path.basename(fileName, '.ts')),
);

const webBuild = await serveWebBuild();
for (const scenarioName of selection.scenarioNames) {
  await Promise.all(
    selection.languages.map((language) =>
      runScenario({ scenarioName, language, selection, webBuildUrl: webBuild.url, outputDirectory }).catch(
        (error: unknown) => {
          console.error(`Scenario ${scenarioName} failed in language ${language}. ${String(error)}`);
          process.exitCode = 1;
        },
      ),
    ),
  );
}
await webBuild.close();
