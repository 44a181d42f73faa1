/** Prints a failure as one plain message, without a stack trace, and exits with status 1. */
export function runScript(main: () => Promise<void>): void {
  // Without a handler, a signal ends the process without the `exit` event, which stops the child processes.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

  main().catch((error: unknown) => {
    console.error(`\n${error instanceof Error ? error.message : String(error)}`);
    process.exit(1);
  });
}
