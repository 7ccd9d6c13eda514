/** A fault of the developer's machine. Its message is one sentence that says what to do. */
export class SetupError extends Error {}

/** Runs a script's main function. A `SetupError` is printed without a stack trace. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
