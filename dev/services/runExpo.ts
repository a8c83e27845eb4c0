import { execFileSync } from 'node:child_process';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs an Expo command that needs no network. Its output is shown only when it fails. */
export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
