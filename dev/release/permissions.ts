import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { runExpo } from '@/dev/services/runExpo';
import appPackage from '@/package.json';

const ALLOWED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  // The development client's. Its build step removes it from a release build.
  'NSLocalNetworkUsageDescription',
];

function listPermissionElements(manifestPath: string): { name: string; isRemoved: boolean }[] {
  const elements = existsSync(manifestPath)
    ? (readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [])
    : [];
  return elements.map((element) => ({
    name: /android:name="[\w.]*?(\w+)"/.exec(element)?.[1] ?? element,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

/** Runs `expo prebuild` on a copy of the configuration. Gradle merges the libraries' manifests into the app's, so they count too. */
export function checkPermissions(): string[] {
  const directory = mkdtempSync(join(tmpdir(), 'kalitka-prebuild-'));
  try {
    for (const path of ['package.json', 'app.config.js', 'assets'])
      cpSync(path, join(directory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
    runExpo(directory, ['prebuild', '--no-install']);

    const manifestPaths = [
      join(directory, 'android/app'),
      ...Object.keys(appPackage.dependencies).map((name) => `node_modules/${name}/android`),
    ].map((path) => `${path}/src/main/AndroidManifest.xml`);
    const elements = manifestPaths.flatMap(listPermissionElements);
    const androidPermissions = elements
      .map(({ name }) => name)
      .filter((name) => !elements.some((element) => element.name === name && element.isRemoved));
    const iosPermissions =
      readFileSync(join(directory, 'ios/Kalitka/Info.plist'), 'utf8').match(
        /NS\w+UsageDescription/g,
      ) ?? [];
    const permissions = [...new Set([...androidPermissions, ...iosPermissions])];
    console.log(`Permissions: ${permissions.join(', ')}.`);
    return permissions
      .filter((name) => !ALLOWED_PERMISSIONS.includes(name))
      .map((name) => `The app asks for ${name}, which it does not use.`);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
