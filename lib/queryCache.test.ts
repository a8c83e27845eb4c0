import { serializeBoundedCache, SESSION_KEY } from './queryCache';

function storeQueries(queries) {
  const clientState = {
    queries: queries.map(([key, dataUpdatedAt, data]) => ({
      queryKey: [key],
      state: { dataUpdatedAt, data },
    })),
  };
  return JSON.parse(serializeBoundedCache({ clientState })).clientState.queries;
}

test('a full cache keeps the session, then the newest queries', () => {
  const largeData = 'x'.repeat(250_000);

  const queries = storeQueries([
    ['old', 2, largeData],
    [SESSION_KEY, 1, largeData],
    ['new', 3, largeData],
  ]);

  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual([SESSION_KEY, 'new']);
});

test('only the first page of a list is stored', () => {
  const [query] = storeQueries([
    ['list', 1, { pages: ['first', 'second'], pageParams: [null, 'cursor'] }],
  ]);

  expect(query.state.data).toEqual({ pages: ['first'], pageParams: [null] });
});
