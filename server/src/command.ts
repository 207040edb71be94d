/** A failure that the operator can fix. Its message is one line that names the cause and the fix. */
export class CommandError extends Error {
  override name = 'CommandError';
}

/** Runs an entry point. A failure exits with status 1, and prints a stack trace unless it is a `CommandError`. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  }
}
