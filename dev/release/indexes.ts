import { readFileSync, writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { getPorts, PROJECT_ID } from '@/dev/ports';

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

interface UsageReport {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

const INDEX_FILE = 'firestore.indexes.json';
/** More Jest workers than any run has. Each has a project of its own. */
const MAXIMUM_WORKER_COUNT = 16;

/** Firestore appends the document id, in the direction of the last field, to every index. */
function removeImplicitField(fields: Index['fields']): Index['fields'] {
  const [previousField, lastField] = fields.slice(-2);
  const isImplicit =
    lastField?.fieldPath === '__name__' &&
    lastField.order === (previousField?.order ?? 'ASCENDING');
  return isImplicit ? fields.slice(0, -1) : fields;
}

/** The composite indexes that the queries run so far would need on hosted Firestore, each as JSON. */
async function listUsedIndexes(): Promise<string[]> {
  const projectIds = [
    PROJECT_ID,
    ...Array.from({ length: MAXIMUM_WORKER_COUNT }, (_, index) => `demo-worker-${index + 1}`),
  ];
  const usedIndexes = new Set<string>();
  for (const projectId of projectIds) {
    const response = await fetch(
      `http://127.0.0.1:${getPorts().firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
    );
    for (const { index } of ((await response.json()) as UsageReport).reports ?? []) {
      const collectionGroup = /collectionGroups\/(\w+)/.exec(index.name)?.[1] ?? '';
      const fields = removeImplicitField(index.fields);
      if (fields.length > 1 && !collectionGroup.startsWith('dev'))
        usedIndexes.add(JSON.stringify({ collectionGroup, queryScope: index.queryScope, fields }));
    }
  }
  return [...usedIndexes].sort();
}

function readIndexFile(): { indexes: Index[] } {
  return JSON.parse(readFileSync(INDEX_FILE, 'utf8')) as { indexes: Index[] };
}

export async function checkIndexes(): Promise<string[]> {
  const usedIndexes = await listUsedIndexes();
  if (usedIndexes.length === 0) return ['The emulator reported no index usage.'];
  const declaredIndexes = readIndexFile().indexes.map((index) => JSON.stringify(index));
  return usedIndexes
    .filter((index) => !declaredIndexes.includes(index))
    .map((index) => `${INDEX_FILE} lacks ${index}. Run npm test -- --update-indexes.`);
}

export async function updateIndexes(): Promise<void> {
  const indexes = (await listUsedIndexes()).map((index) => JSON.parse(index) as Index);
  writeFileSync(
    INDEX_FILE,
    await format(JSON.stringify({ ...readIndexFile(), indexes }), {
      ...(await resolveConfig(INDEX_FILE)),
      parser: 'json',
    }),
  );
}
