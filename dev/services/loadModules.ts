import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, parse } from 'node:path';

import { SetupError } from './prerequisites';

/** The modules of `directory` in alphabetical order. `names` selects some of them by file name. */
export function loadModules<T>(directory: string, names: string[] = []): T[] {
  const moduleNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .sort()
    .map((fileName) => parse(fileName).name);
  const unknownName = names.find((name) => !moduleNames.includes(name));
  if (unknownName)
    throw new SetupError(`"${unknownName}" is not one of: ${moduleNames.join(', ')}.`);

  const requireModule = createRequire(__filename);
  return moduleNames
    .filter((name) => names.length === 0 || names.includes(name))
    .map((name) => requireModule(join(directory, `${name}.ts`)) as T);
}
