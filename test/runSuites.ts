import { TEST_ENVIRONMENT } from '../dev/environments';
import { startLocalServers } from '../dev/servers/startLocalServers';
import { runProgram, runScript } from '../dev/tooling/processes';

const ALL_SUITES = [['jest'], ['playwright', 'test'], ['tsx', 'test/checkIndexes.ts']];

// Runs inside `firebase emulators:exec`. Arguments replace the suites with a single command.
runScript(async () => {
  const requestedCommand = JSON.parse(process.env.TAGORA_ARGUMENTS);
  await startLocalServers(TEST_ENVIRONMENT, () => {});
  for (const [program, ...programArguments] of requestedCommand.length > 0
    ? [requestedCommand]
    : ALL_SUITES) {
    const exitCode = await runProgram(program, programArguments);
    if (exitCode !== 0) return exitCode;
  }
  return 0;
});
