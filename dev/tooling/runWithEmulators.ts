import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ID, type Environment } from '../environments';
import { getCredentialPaths, getStagingDirectory } from './localCredentials';
import { findSetupProblems } from './prerequisites';
import { runProgram } from './processes';
import { stageProject } from './stageProject';

const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** Builds the functions, starts the emulators, runs `scriptPath`, and stops the emulators. */
export async function runWithEmulators(
  environment: Environment,
  scriptPath: string,
): Promise<number> {
  const problems = await findSetupProblems(environment);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    return 1;
  }

  const buildExitCode = await runProgram('npm', [
    'run',
    'build',
    '--silent',
    '--workspace',
    'functions',
  ]);
  if (buildExitCode !== 0) return buildExitCode;
  await stageProject(environment);

  const directory = getStagingDirectory(environment);
  const dataDirectory = join(directory, 'data');
  mkdirSync(dataDirectory, { recursive: true });
  return runProgram(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${join(directory, 'firebase.json')}`,
      // A log line per call would bury the sign-in codes. The logs go to firebase-debug.log.
      '--log-verbosity=SILENT',
      ...(environment.keepsData
        ? [`--import=${dataDirectory}`, `--export-on-exit=${dataDirectory}`]
        : []),
      `node --import tsx ${scriptPath}`,
    ],
    {
      env: {
        ...process.env,
        ...OFFLINE_VARIABLES,
        NODE_EXTRA_CA_CERTS: getCredentialPaths(environment).tlsCertificate,
        // The emulator starts a process for each concurrent invocation.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
        // Read by dev/app/app.config.js.
        TAGORA_PORTS: JSON.stringify(environment.ports),
        // Passed as a variable, because emulators:exec runs the script through a shell.
        TAGORA_ARGUMENTS: JSON.stringify(process.argv.slice(2)),
      },
    },
  );
}
