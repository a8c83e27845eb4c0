import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** `invalidateQueries` alone keeps the answer of a first fetch that is in flight, although it may predate a change. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
