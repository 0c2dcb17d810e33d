import fc from 'fast-check';
import { NodeXmlHttpRequest } from './NodeXmlHttpRequest';
import { ISOLATED_PROJECT_ID } from './projects';

Object.assign(globalThis, { XMLHttpRequest: NodeXmlHttpRequest });

process.env.GCLOUD_PROJECT = ISOLATED_PROJECT_ID;
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: ISOLATED_PROJECT_ID });

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270108) });
