import { TEST_ENVIRONMENT } from '../dev/environments';
import { runScript } from '../dev/tooling/processes';
import { runWithEmulators } from '../dev/tooling/runWithEmulators';

runScript(() => runWithEmulators(TEST_ENVIRONMENT, 'test/runSuites.ts'));
