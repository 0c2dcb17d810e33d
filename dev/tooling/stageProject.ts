import { copyFileSync, cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import deployConfig from '../../firebase.json';
import type { Environment } from '../environments';
import { getCredentialPaths, getStagingDirectory, writeLocalCredentials } from './localCredentials';

function formatDotenv(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

function buildEmulatorConfig({ host, ports }: Environment) {
  return {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { port: ports.hub },
    logging: { port: ports.logging },
    eventarc: { port: ports.eventarc },
    tasks: { port: ports.tasks },
    ui: { enabled: false },
    singleProjectMode: false,
  };
}

/** The functions' parameters and secrets, pointing at the local servers. */
export function getFunctionSettings(environment: Environment) {
  const { ports } = environment;
  const paths = getCredentialPaths(environment);
  return {
    parameters: {
      FUNCTIONS_REGION: 'us-central1',
      MAIL_FROM: 'Tagora <no-reply@example.com>',
      APP_ID: 'app.tagora',
      APPLE_TEAM_ID: 'LOCALTEAM1',
      ANDROID_CERT_SHA256: '00:00',
      APNS_KEY_ID: 'LOCALKEY01',
      APNS_HOST: 'localhost',
      APNS_PORT: String(ports.apns),
      FCM_URL: `http://127.0.0.1:${ports.fcm}`,
      GOOGLE_APPLICATION_CREDENTIALS: paths.googleCredentials,
    },
    secrets: {
      SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
      APNS_KEY: readFileSync(paths.apnsKey, 'utf8'),
    },
  };
}

/**
 * Copies the rules and the built functions into a Firebase project directory with local settings.
 * This keeps those settings out of functions/, which is what gets deployed.
 */
export async function stageProject(environment: Environment): Promise<void> {
  const directory = getStagingDirectory(environment);
  mkdirSync(join(directory, 'functions'), { recursive: true });
  cpSync('functions/lib', join(directory, 'functions/lib'), { recursive: true });
  for (const file of ['firestore.rules', 'firestore.indexes.json', 'functions/package.json']) {
    copyFileSync(file, join(directory, file));
  }
  await writeLocalCredentials(environment);

  const config = { ...deployConfig, emulators: buildEmulatorConfig(environment) };
  const { parameters, secrets } = getFunctionSettings(environment);
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
  writeFileSync(join(directory, 'functions/.env.local'), formatDotenv(parameters));
  writeFileSync(join(directory, 'functions/.secret.local'), formatDotenv(secrets));
}
