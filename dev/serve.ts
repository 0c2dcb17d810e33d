import { buildInviteUrl } from '@domain/invites';
import { DEV_ENVIRONMENT } from './environments';
import { FIXTURE_PASSWORD } from './fixtures/accounts';
import { loadSampleData, SAMPLE_INVITE_CODE } from './sample/loadSampleData';
import { SAMPLE_LOGINS } from './sample/people';
import { startLocalServers } from './servers/startLocalServers';
import { runProgram, runScript } from './tooling/processes';

function printInstructions(appUrl: string): void {
  const logins = Object.values(SAMPLE_LOGINS).map(
    ({ email, note }) => `  ${email.padEnd(20)}${note}`,
  );
  console.log(`
Tagora is at ${appUrl}

Sample logins, with the password ${FIXTURE_PASSWORD}:
${logins.join('\n')}

Sample invite: ${buildInviteUrl(appUrl, SAMPLE_INVITE_CODE)}
Any other address signs up by code, and the code is printed here. Ctrl-C stops everything.
`);
}

// Runs inside `firebase emulators:exec`; see start.ts.
runScript(async () => {
  const { ports } = DEV_ENVIRONMENT;
  await startLocalServers(DEV_ENVIRONMENT, console.log);
  await loadSampleData();
  printInstructions(`http://localhost:${ports.web}`);
  return runProgram('expo', ['start', 'dev/app', '--port', String(ports.web)], {
    env: { ...process.env, EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1' },
  });
});
