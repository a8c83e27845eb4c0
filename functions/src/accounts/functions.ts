import type { ServerDependencies } from '@/functions/src/core/dependencies';

export function createAccountFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  void getDependencies;
  return {};
}
