import type { ServerDependencies } from '@/functions/src/core/dependencies';

export function createPaymentPageFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  void getDependencies;
  return {};
}
