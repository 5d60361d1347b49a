import path from "node:path";

export class UsageError extends Error {}

/** `npm run` changes to the project root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs `main`. Invalid arguments print their message and `usage`, and set exit status 2. */
export async function runCommand(usage: string, main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const isParseError = String((error as NodeJS.ErrnoException).code).startsWith("ERR_PARSE_ARGS");
    if (!(error instanceof UsageError || isParseError)) throw error;
    console.error(`${getErrorMessage(error)}\nUsage: ${usage}`);
    process.exitCode = 2;
  }
}

/** Pads each value to its column's width. A negative width aligns the value to the right. */
export function formatRow(values: readonly string[], columnWidths: readonly number[]): string {
  return values
    .map((value, index) => value.padEnd(columnWidths[index]).padStart(-columnWidths[index]))
    .join("  ")
    .trimEnd();
}
