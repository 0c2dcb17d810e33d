import { DEV_ENVIRONMENT } from './environments';
import { runScript } from './tooling/processes';
import { runWithEmulators } from './tooling/runWithEmulators';

runScript(() => runWithEmulators(DEV_ENVIRONMENT, 'dev/serve.ts'));
