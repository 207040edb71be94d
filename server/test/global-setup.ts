import { runCommand } from '../src/command.ts';
import { createTestDatabase, templateVariable, type TestDatabase } from './test-database.ts';

let template: TestDatabase | undefined;

/** Migrates one database, which every test file then copies. */
export async function setup(): Promise<void> {
  await runCommand(async () => {
    template = await createTestDatabase();
    process.env[templateVariable] = template.name;
  });
}

export async function teardown(): Promise<void> {
  await template?.drop();
}
