import { TEST_ENVIRONMENT } from '../../dev/environments';
import { startLocalServers } from '../../dev/servers/startLocalServers';
import { runProgram } from '../../dev/tooling/processes';

/** For a script inside `firebase emulators:exec`. A command given as arguments replaces the defaults. */
export async function runCommands(defaultCommands) {
  const requestedCommand = JSON.parse(process.env.TAGORA_ARGUMENTS);
  await startLocalServers(TEST_ENVIRONMENT, () => {});
  for (const [program, ...programArguments] of requestedCommand.length > 0
    ? [requestedCommand]
    : defaultCommands) {
    const exitCode = await runProgram(program, programArguments);
    if (exitCode !== 0) return exitCode;
  }
  return 0;
}
