/** No triggers run in this emulator project, so its tests invoke the handlers themselves. */
export const ISOLATED_PROJECT_ID = 'demo-tagora-isolated';
