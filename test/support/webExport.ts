import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { runProgram } from '../../dev/tooling/processes';

/** Makes a production web export of the Expo project in `projectDirectory` and serves it. */
export async function serveWebExport(projectDirectory, port) {
  const exitCode = await runProgram('expo', ['export', '--platform', 'web'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (exitCode !== 0)
    throw new Error(`expo export of ${projectDirectory} exited with code ${exitCode}`);
  const server = createServer(sirv(join(projectDirectory, 'dist'), { single: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
