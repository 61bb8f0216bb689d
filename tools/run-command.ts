import { LOCAL_ENVIRONMENT } from './local-environment';

/** Runs a command's `main` under LOCAL_ENVIRONMENT. An error is printed as one line, with exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  Object.assign(process.env, LOCAL_ENVIRONMENT);
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
