import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Exports the production entry, and returns each platform's bundle size and source files. */
export function exportPhoneBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync('expo', [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...bytecodeFlags,
  ]);
  return ['ios', 'android'].map((platform) => {
    const directory = join('dist/_expo/static/js', platform);
    const bundlePath = join(
      directory,
      readdirSync(directory).find((name) => !name.endsWith('.map')),
    );
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return { platform, sources, byteCount: statSync(bundlePath).size };
  });
}
