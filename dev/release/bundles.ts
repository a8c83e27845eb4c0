import { readdirSync, readFileSync, statSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { runExpo } from '@/dev/services/runExpo';
import functionsPackage from '@/functions/package.json';
import { getFunctionsBuildOptions } from '@/scripts/bundleFunctions';

const EXPORT_DIRECTORY = 'build/export';
const MAXIMUM_BUNDLE_BYTES = 10_000_000;

function findDevelopmentSources(bundleName: string, sourcePaths: string[]): string[] {
  if (!sourcePaths.some((path) => /^\/?domain\//.test(path)))
    return [`The ${bundleName} bundle lists no source in domain/, so its paths cannot be checked.`];
  return sourcePaths
    .filter((path) => /^\/?(dev|test)\//.test(path))
    .map((path) => `The ${bundleName} bundle holds ${path}.`);
}

export function checkFunctionsBundle(): string[] {
  const { metafile } = buildSync({
    ...getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'),
    metafile: true,
  });
  const importedPackages = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((path) => !isBuiltin(path));
  const undeclaredPackages = importedPackages.filter(
    (path) =>
      !Object.keys(functionsPackage.dependencies).some((name) => `${path}/`.startsWith(`${name}/`)),
  );
  return [
    ...findDevelopmentSources('functions', Object.keys(metafile.inputs)),
    ...undeclaredPackages.map((path) => `functions/package.json does not declare ${path}.`),
  ];
}

export function checkAppBundles(): string[] {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo('.', [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
    ...bytecodeFlags,
  ]);

  return ['android', 'ios'].flatMap((platform) => {
    const directory = join(EXPORT_DIRECTORY, '_expo/static/js', platform);
    const sourceMapPath = join(
      directory,
      readdirSync(directory).find((name) => name.endsWith('.map')) ?? '',
    );
    const { size } = statSync(sourceMapPath.replace(/\.map$/, ''));
    console.log(`The ${platform} bundle is ${(size / 1e6).toFixed(1)} MB.`);
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
    return [
      ...findDevelopmentSources(platform, sources),
      ...(size > MAXIMUM_BUNDLE_BYTES
        ? [`The ${platform} bundle exceeds ${MAXIMUM_BUNDLE_BYTES} bytes.`]
        : []),
    ];
  });
}
