import fc from 'fast-check';
import { TEST_ENVIRONMENT } from '../../dev/environments';
import { getFunctionSettings } from '../../dev/tooling/stageProject';
import { NodeXmlHttpRequest } from './NodeXmlHttpRequest';
import { ISOLATED_PROJECT_ID } from './projects';

// The SDK ends a listen session with a beacon. Without it the emulator keeps the session forever.
const navigator = { sendBeacon: (url) => Boolean(fetch(url, { method: 'POST' }).catch(() => {})) };
Object.assign(globalThis, { navigator, self: globalThis, XMLHttpRequest: NodeXmlHttpRequest });

const { parameters, secrets } = getFunctionSettings(TEST_ENVIRONMENT);
Object.assign(process.env, parameters, secrets);
process.env.GCLOUD_PROJECT = ISOLATED_PROJECT_ID;
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: ISOLATED_PROJECT_ID });

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270108) });
