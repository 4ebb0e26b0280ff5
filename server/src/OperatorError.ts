/** A failure that the operator can fix. Its message is printed without a stack trace. */
export class OperatorError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
