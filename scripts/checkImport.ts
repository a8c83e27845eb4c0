import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { type ColumnRole, IMPORT_FIELDS, IMPORT_KINDS, type ImportKind } from '@/domain/import';
import { checkFile } from '@/functions/src/imports/checkFile';

const USAGE = `Usage: npm run -s check-import -- <${IMPORT_KINDS.join('|')}> <file> [--columns <names>]`;

function parseRoles(kind: ImportKind, names: string): ColumnRole[] {
  const fields = IMPORT_FIELDS[kind];
  return names.split(',').map((name) => {
    const role = name.trim() === '-' ? 'ignored' : fields.find((field) => field === name.trim());
    if (!role)
      throw new Error(`--columns has "${name}"; expected - or one of ${fields.join(', ')}.`);
    return role;
  });
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { columns: { type: 'string' } },
  });
  const [kindName, path] = positionals;
  const kind = IMPORT_KINDS.find((name) => name === kindName);
  if (!kind || !path) throw new Error(USAGE);
  const roles = values.columns === undefined ? null : parseRoles(kind, values.columns);

  const result = await checkFile(kind, await readFile(path), roles);
  console.log(JSON.stringify(result, null, 2));
  process.exitCode = result.errors.length > 0 ? 1 : 0;
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
