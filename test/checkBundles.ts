import assert from 'node:assert/strict';
import { exportPhoneBundles } from './support/phoneExport';

for (const { platform, sources } of exportPhoneBundles()) {
  const ownSources = sources.filter((path) => !path.includes('node_modules'));
  assert(
    ownSources.some((path) => path.endsWith('src/shell/App.tsx')),
    `The ${platform} source map lists no app source`,
  );
  assert.deepEqual(
    ownSources.filter((path) => /^\/?(dev|test)\//.test(path)),
    [],
    `The ${platform} bundle includes dev/ or test/`,
  );
  console.log(`${platform}: ${ownSources.length} source files, none from dev/ or test/`);
}
