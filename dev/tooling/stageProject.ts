import { copyFileSync, cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import deployConfig from '../../firebase.json';
import type { Environment } from '../environments';

export function getStagingDirectory({ name }: Environment): string {
  return resolve('.local', name);
}

function formatDotenv(values: Record<string, string | number>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${JSON.stringify(String(value))}\n`)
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

/**
 * Copies the rules and the built functions into a Firebase project directory with local settings.
 * This keeps those settings out of functions/, which is what gets deployed.
 */
export function stageProject(environment: Environment): void {
  const directory = getStagingDirectory(environment);
  const { ports } = environment;
  mkdirSync(join(directory, 'functions'), { recursive: true });
  cpSync('functions/lib', join(directory, 'functions/lib'), { recursive: true });
  for (const file of ['firestore.rules', 'firestore.indexes.json', 'functions/package.json']) {
    copyFileSync(file, join(directory, file));
  }

  const config = { ...deployConfig, emulators: buildEmulatorConfig(environment) };
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
  writeFileSync(
    join(directory, 'functions/.env.local'),
    formatDotenv({
      FUNCTIONS_REGION: 'us-central1',
      MAIL_FROM: 'Tagora <no-reply@example.com>',
      APP_ID: 'app.tagora',
      APPLE_TEAM_ID: 'LOCALTEAM1',
      ANDROID_CERT_SHA256: '00:00',
    }),
  );
  writeFileSync(
    join(directory, 'functions/.secret.local'),
    formatDotenv({ SMTP_URL: `smtp://127.0.0.1:${ports.smtp}` }),
  );
}
