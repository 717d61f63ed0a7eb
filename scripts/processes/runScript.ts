/** A failure that the developer can fix from its one-line message, so no stack trace is printed. */
export class ScriptError extends Error {}

function isUsageError(error: unknown): error is Error {
  const isArgumentError =
    error instanceof TypeError &&
    'code' in error &&
    String(error.code).startsWith('ERR_PARSE_ARGS');
  return isArgumentError || error instanceof ScriptError;
}

/** Runs a script's `main` and exits with the code that it returns. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(isUsageError(error) ? error.message : error);
      process.exit(1);
    },
  );
}
