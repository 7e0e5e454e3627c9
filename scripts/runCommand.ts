/** Runs an operator command. A failure prints its message, with no stack trace, and sets exit code 1. */
export function runCommand(command: () => void | Promise<void>): void {
  Promise.resolve()
    .then(command)
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}
