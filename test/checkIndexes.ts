import { PROJECT_ID } from '../dev/environments';
import { runScript } from '../dev/tooling/processes';
import { indexes as declaredIndexes } from '../firestore.indexes.json';
import { ISOLATED_PROJECT_ID } from './support/projects';

async function fetchIndexUsage(projectId) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** The emulator lists equality fields by name, so only the last field's position is compared. */
function describeIndex({ collectionGroup, fields }) {
  const descriptions = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup}: ${[...descriptions.slice(0, -1).sort(), descriptions.at(-1)].join(', ')}`;
}

// The emulator enforces no index, so a missing one would otherwise show only in production.
runScript(async () => {
  const usage = await Promise.all([PROJECT_ID, ISOLATED_PROJECT_ID].map(fetchIndexUsage));
  const required = new Set(
    usage
      .flat()
      .filter(({ fields }) => fields.length > 1)
      .map(describeIndex),
  );
  const missing = [...required].filter(
    (index) => !declaredIndexes.map(describeIndex).includes(index),
  );
  for (const index of missing) console.error(`firestore.indexes.json lacks ${index}`);
  console.log(`indexes: ${required.size - missing.length} passed, ${missing.length} failed`);
  return missing.length > 0 || required.size === 0 ? 1 : 0;
});
