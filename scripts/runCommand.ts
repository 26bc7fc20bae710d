/** Runs `command` on the command-line arguments and prints a failure in one line. */
export function runCommand(
  command: (commandArguments: string[]) => Promise<void>,
): void {
  command(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
