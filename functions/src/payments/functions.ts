import type { ServerDependencies } from '@/functions/src/core/dependencies';

export function createPaymentFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  void getDependencies;
  return {};
}
