/** Prints a command's result as JSON, or one line that names the cause of its failure. */
export async function printJson(produce: () => Promise<unknown[]>): Promise<void> {
  try {
    process.stdout.write(`${JSON.stringify(await produce())}\n`);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    process.stderr.write(`${cause.replace(/\s*\n\s*/g, ' ')}\n`);
    process.exitCode = 1;
  }
}
