import type { ServerDependencies } from '@/functions/src/core/dependencies';

export function createNotificationFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  void getDependencies;
  return {};
}
