import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

/** An error whose message tells the developer what to do. It is printed without a stack. */
export class SetupError extends Error {}

export function assertCommandExists(
  command: string,
  versionFlag: string,
  description: string,
): void {
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).error) {
    throw new SetupError(`${description} is missing: "${command}" is not on PATH. See the README.`);
  }
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    await new Promise<void>((resolve, reject) => {
      const server = createServer();
      server.once('error', () =>
        reject(
          new SetupError(
            `Port ${port} (${service}) is busy. Stop what uses it, or set KALITKA_PORT_OFFSET=10.`,
          ),
        ),
      );
      server.listen(port, '127.0.0.1', () => server.close(() => resolve()));
    });
  }
}
