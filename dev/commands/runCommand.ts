/** A problem that the developer can fix. Its message says how, and needs no stack trace. */
export class UsageError extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof UsageError ? `\n${error.message}\n` : error);
    process.exit(1);
  });
}
