import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/lib/queryCache';

import { refetchQueries } from './refetchQueries';

test('the answer of a first fetch that started before a change is replaced', async () => {
  const queryClient = createQueryClient(jest.fn());
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValueOnce('after');
  new QueryObserver(queryClient, { queryKey: ['list'], queryFn, staleTime: Infinity }).subscribe(
    jest.fn(),
  );

  await refetchQueries(queryClient, ['list']);

  expect(queryClient.getQueryData(['list'])).toBe('after');
});
