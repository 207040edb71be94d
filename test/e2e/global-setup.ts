import type { TestProject } from 'vitest/node';
import { serveWebBuild } from '../../dev/web-build.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    webBuildUrl: string;
  }
}

export default async function setUpWebBuild(project: TestProject) {
  const webBuild = await serveWebBuild();
  project.provide('webBuildUrl', webBuild.url);
  return webBuild.close;
}
