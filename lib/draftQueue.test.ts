import { createMemoryStorage } from '@/dev/app/standIns';
import { AppError } from '@/domain/errors';
import { buildPhotoContent } from '@/test/factories/photos';
import { REQUEST_CONTENT } from '@/test/factories/requests';

import { createAccountStorage } from './accountStorage';
import { DraftQueue } from './draftQueue';
import { createDraftStorage } from './draftStorage';

const content = { kind: 'request', apartmentId: 'apartment', request: REQUEST_CONTENT };

let stores;
let sendDraft;
let nextId;

beforeEach(() => {
  jest.useFakeTimers();
  stores = { valueStore: createMemoryStorage(), fileStore: createMemoryStorage() };
  sendDraft = jest.fn().mockResolvedValue();
  nextId = 0;
});

afterEach(() => jest.useRealTimers());

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function startQueue({ isOnline = true, userId = 'anna' } = {}) {
  let setOnline;
  const queue = new DraftQueue({
    storage: createDraftStorage(createAccountStorage(stores, userId)),
    clock: { getTime: () => nextId },
    createId: () => `draft-${(nextId += 1)}`,
    reportError: console.error,
    connectivity: {
      subscribe(listener) {
        setOnline = listener;
        listener(isOnline);
        return () => undefined;
      },
    },
    sendDraft,
  });
  const stopQueue = queue.start();
  await advanceTime();
  return { queue, setOnline, stopQueue };
}

async function addDraft(queue, photos = []) {
  await queue.addDraft(content, photos);
  await advanceTime();
}

test('a draft is sent with its photos after a restart', async () => {
  const photos = [buildPhotoContent()];
  const { queue, stopQueue } = await startQueue({ isOnline: false });
  await addDraft(queue, photos);
  stopQueue();

  await startQueue();

  expect(sendDraft.mock.calls).toEqual([[expect.objectContaining(content), photos]]);
});

test('a sent draft leaves nothing on the phone', async () => {
  const { queue } = await startQueue();

  await addDraft(queue, [buildPhotoContent()]);

  expect([await stores.valueStore.getAllKeys(), await stores.fileStore.getAllKeys()]).toEqual([
    [],
    [],
  ]);
});

test('a flapping connection sends a draft once', async () => {
  const { queue, setOnline } = await startQueue({ isOnline: false });
  await addDraft(queue);

  [true, false, true, true].forEach(setOnline);
  await advanceTime();

  expect(sendDraft).toHaveBeenCalledTimes(1);
});

test.each(['unavailable', 'unexpected', 'rateLimited'])(
  'after %s the draft is retried with the same id',
  async (reason) => {
    sendDraft.mockRejectedValueOnce(new AppError(reason, 'The attempt failed.'));
    const { queue } = await startQueue();
    await addDraft(queue);

    await advanceTime(60_000);

    expect(sendDraft.mock.calls.map(([{ id }]) => id)).toEqual(['draft-1', 'draft-1']);
  },
);

test('a refused draft keeps its reason over a restart and is not sent again', async () => {
  sendDraft.mockRejectedValueOnce(new AppError('permissionDenied', 'The draft is refused.'));
  const firstRun = await startQueue();
  await addDraft(firstRun.queue);
  firstRun.stopQueue();

  const { queue } = await startQueue();

  expect(queue.getDrafts()).toMatchObject([{ refusal: { reason: 'permissionDenied' } }]);
  expect(sendDraft).toHaveBeenCalledTimes(1);
});

test('a failing draft does not block the next one', async () => {
  sendDraft.mockImplementation(({ id }) =>
    id === 'draft-1'
      ? Promise.reject(new AppError('unexpected', 'The attempt failed.'))
      : Promise.resolve(),
  );
  const { queue } = await startQueue();

  await addDraft(queue);
  await addDraft(queue);

  expect(queue.getDrafts()).toMatchObject([{ id: 'draft-1' }]);
});

test("another account on the phone does not get the first one's drafts", async () => {
  const firstRun = await startQueue({ isOnline: false });
  await addDraft(firstRun.queue);
  firstRun.stopQueue();

  const { queue } = await startQueue({ userId: 'boris', isOnline: false });

  expect(queue.getDrafts()).toEqual([]);
});

test("removing an apartment's drafts keeps those of another apartment", async () => {
  const { queue } = await startQueue({ isOnline: false });
  await addDraft(queue);
  await queue.addDraft({ ...content, apartmentId: 'other' }, []);

  await queue.removeApartmentDrafts(content.apartmentId);

  expect(queue.getDrafts()).toMatchObject([{ apartmentId: 'other' }]);
});
