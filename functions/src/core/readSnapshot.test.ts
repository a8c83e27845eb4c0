import { readSnapshot } from './readSnapshot';

function createReader() {
  return { getAll: jest.fn(async (...references) => references.map((name) => `${name} snapshot`)) };
}

test('simultaneous reads share one request', async () => {
  const reader = createReader();

  const snapshots = await Promise.all([readSnapshot(reader, 'a'), readSnapshot(reader, 'b')]);

  expect(snapshots).toEqual(['a snapshot', 'b snapshot']);
  expect(reader.getAll).toHaveBeenCalledTimes(1);
});

test('a document that is read again is requested again', async () => {
  const reader = createReader();

  await readSnapshot(reader, 'a');
  await readSnapshot(reader, 'a');

  expect(reader.getAll).toHaveBeenCalledTimes(2);
});

test("a transaction's read does not join another reader's request", async () => {
  const transaction = createReader();

  await Promise.all([readSnapshot(createReader(), 'a'), readSnapshot(transaction, 'b')]);

  expect(transaction.getAll.mock.calls).toEqual([['b']]);
});
