import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program on this terminal and resolves with its exit code. */
export async function runProgram(
  program: string,
  programArguments: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(program, programArguments, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

/**
 * Exits with the code that `main` resolves with. Ctrl-C reaches the child processes directly, so
 * this process ignores it and waits for them to shut down.
 */
export function runScript(main: () => Promise<number>): void {
  process.on('SIGINT', () => {});
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error);
      process.exit(1);
    },
  );
}
