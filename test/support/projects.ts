import { PROJECT_ID, TEST_ENVIRONMENT } from '../../dev/environments';

export const SITE_URL = `http://127.0.0.1:${TEST_ENVIRONMENT.ports.functions}/${PROJECT_ID}/us-central1/serveSite`;

/** No triggers run in this emulator project, so its tests invoke the handlers themselves. */
export const ISOLATED_PROJECT_ID = 'demo-tagora-isolated';
