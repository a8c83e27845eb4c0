import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, parse } from 'node:path';

/** The modules of `directory` in alphabetical order. `names` selects some of them by file name. */
export function loadModules<T>(directory: string, names: string[] = []): T[] {
  const requireModule = createRequire(__filename);
  return readdirSync(directory)
    .sort()
    .filter(
      (fileName) =>
        fileName.endsWith('.ts') && (names.length === 0 || names.includes(parse(fileName).name)),
    )
    .map((fileName) => requireModule(join(directory, fileName)) as T);
}
