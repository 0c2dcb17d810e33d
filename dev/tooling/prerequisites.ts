import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import type { Environment } from '../environments';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(programName: string): string | undefined {
  return process.env.PATH?.split(delimiter)
    .map((directory) => join(directory, programName))
    .find(existsSync);
}

export function findChromium(): string {
  const path = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

function isPortFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** One line for each missing program and each busy port. */
export async function findSetupProblems({ host, ports }: Environment): Promise<string[]> {
  const problems: string[] = [];
  if (spawnSync('java', ['-version']).status !== 0)
    problems.push('Java is missing. The Firestore emulator needs Java 17 or later.');
  if (!findOnPath('firebase'))
    problems.push(
      'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14',
    );
  for (const [service, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, host)))
      problems.push(`Port ${port} (${service}) is in use by another program.`);
  }
  return problems;
}
