import path from 'node:path';
import type { Language } from '@pilas/core/language';
import { startApiServer } from '../../test/e2e/support/api-server.ts';
import { openInstall, type Install } from '../../test/e2e/support/install.ts';
import { phoneScreens } from '../../test/e2e/support/phone-screen.ts';
import { listControlFaults } from './audit-controls.ts';
import { captureScreen } from './capture-screen.ts';
import { writeContactSheets, type Screenshot } from './contact-sheet.ts';
import type { Selection } from './parse-filters.ts';
import type { CaptureOptions, Scenario, ScenarioContext } from './scenario.ts';

export interface ScenarioRun {
  scenarioName: string;
  language: Language;
  selection: Selection;
  webBuildUrl: string;
  outputDirectory: string;
}

function listVariants({ language, selection }: ScenarioRun) {
  const suffix = selection.fontScale === 1 ? '' : '-large-text';
  return selection.widths.flatMap((width) =>
    selection.themes.map((theme) => ({
      name: `${language}-${theme}-${width}${suffix}`,
      theme,
      width,
      screenshots: [] as Screenshot[],
    })),
  );
}

/** Runs one scenario in one language, and writes its screenshots and a contact sheet for each variant. */
export async function runScenario(run: ScenarioRun): Promise<void> {
  const { scenarioName, language, selection, webBuildUrl, outputDirectory } = run;
  const { scenario }: { scenario: Scenario } = await import(`./scenarios/${scenarioName}.ts`);
  const variants = listVariants(run);
  const installs: Install[] = [];
  const failures: string[] = [];
  const server = await startApiServer();

  async function captureVariants(install: Install, stateName: string, options: CaptureOptions = {}) {
    for (const { name, theme, width, screenshots } of variants) {
      await install.setTheme(theme);
      await install.setWidth(width);
      await options.prepareState?.();
      const filePath = path.join(outputDirectory, scenarioName, name, `${stateName}.png`);
      await captureScreen(install.page, filePath, options.isFullLength ?? false);
      screenshots.push({ stateName, filePath });
      failures.push(...(await listControlFaults(install.page)));
    }
    // The scenario's steps run at one width, whichever filters are set.
    await install.setWidth(390);
  }

  const context: ScenarioContext = {
    server,
    async openInstall(options) {
      const install = await openInstall(
        { webBuildUrl, apiUrl: server.url },
        { ...options, language, fontScale: selection.fontScale, pixelRatio: 2 },
      );
      installs.push(install);
      return { ...install, capture: (...parameters) => captureVariants(install, ...parameters) };
    },
  };

  try {
    await scenario(context);
  } catch (error) {
    failures.push(error instanceof Error ? String(error.stack) : String(error));
    const failurePath = path.join(outputDirectory, `${scenarioName}-${language}-failure.png`);
    await installs.at(-1)?.page.screenshot({ path: failurePath });
  } finally {
    await Promise.all(installs.map((install) => install.close()));
    await server.close();
  }

  for (const { name, width, screenshots } of variants.filter(({ screenshots }) => screenshots.length > 0)) {
    const pathPrefix = path.join(outputDirectory, `${scenarioName}-${name}`);
    const cellSize = { width, height: phoneScreens[width].height };
    console.log((await writeContactSheets(screenshots, cellSize, pathPrefix)).join('\n'));
  }

  failures.push(...installs.flatMap((install) => install.pageErrors));
  if (failures.length > 0) throw new Error([...new Set(failures)].join('\n'));
}
