/** Matches a path under dev/, test/, bench/ or a workspace's test/, a test file, or the dev package's link. */
const developmentModulePattern =
  /^(dev|test|bench)\/|^(app|core|server)\/(test\/|.*\.test\.tsx?$)|node_modules\/@pilas\/dev\//;

/** Returns the development modules in a source map's `sources`, which are relative to the repository root. */
export function findDevelopmentModules(sources: string[]): string[] {
  const modulePaths = sources.map((source) => source.replace(/^\//, ''));
  if (!modulePaths.includes('app/index.ts')) {
    throw new Error('sources lacks app/index.ts, so its paths are not relative to the repository root.');
  }
  return modulePaths.filter((modulePath) => developmentModulePattern.test(modulePath));
}
