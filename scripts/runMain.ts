/**
 * Prints a failure without its stack. Unlike `runScript`, it installs no signal handler, so Ctrl+C
 * also stops a script that never yields to the event loop.
 */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
