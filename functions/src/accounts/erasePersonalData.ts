import { ACTIVITY_ENTRIES } from '@/domain/activity';
import { FEEDBACK } from '@/domain/feedback';
import { INVITATIONS } from '@/domain/invitation';
import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import { ORDERS } from '@/domain/order';
import { PASS_ENTRIES, PASSES } from '@/domain/pass';
import { PHOTOS } from '@/domain/photo';
import { POST_READS } from '@/domain/post';
import { READINGS } from '@/domain/reading';
import { REQUEST_EVENTS, REQUESTS } from '@/domain/request';
import { listContacts, type User } from '@/domain/user';
import { OPERATION_RESULTS } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';

import { createEraser, type Eraser } from './eraser';

/** Stands where a record that stays had the user's name. */
const ERASED_NAME = '—';

/** Each step finds its documents by a field that only the step itself removes, so running it again is safe. */
export async function erasePersonalData(
  dependencies: ServerDependencies,
  user: User,
): Promise<void> {
  const writer = dependencies.firestore.bulkWriter();
  const eraser = createEraser(dependencies, writer);
  try {
    await eraseRequests(eraser, user.id);
    await erasePasses(eraser, user.id);
    await erasePhotos(eraser, user.id);
    await eraser.updateRecords(ORDERS, { userId: user.id }, { comment: '' });
    await eraser.updateRecords(ACTIVITY_ENTRIES, { actorId: user.id }, { actorName: '' });
    await eraser.updateRecords(
      ACTIVITY_ENTRIES,
      { subjectUserId: user.id },
      { 'params.name': ERASED_NAME },
    );
    await eraser.deleteRecords(INVITATIONS, { invitedBy: user.id });
    for (const contact of listContacts(user)) await eraser.deleteRecords(INVITATIONS, { contact });
    for (const collection of [PUSH_TOKENS, POST_READS, FEEDBACK, OPERATION_RESULTS, NOTIFICATIONS])
      await eraser.deleteRecords(collection, { userId: user.id });
  } finally {
    await writer.close();
  }
}

async function eraseRequests(eraser: Eraser, userId: string): Promise<void> {
  const requests = await eraser.findRecords(REQUESTS, { userId });
  await Promise.all(
    requests.map(async ({ id: requestId }) => {
      await eraser.deleteRecords(REQUEST_EVENTS, { requestId, type: 'comment' });
      await eraser.updateRecords(REQUEST_EVENTS, { requestId }, { photos: [] });
      await eraser.deleteRecords(PHOTOS, { parentId: requestId });
      await eraseMessages(eraser, 'link.params.requestId', requestId);
    }),
  );
  await eraser.updateRecords(
    REQUESTS,
    { userId },
    { userId: null, contactName: ERASED_NAME, contactPhone: null, description: '', photoUrls: [] },
  );
}

async function erasePasses(eraser: Eraser, userId: string): Promise<void> {
  const passes = await eraser.findRecords(PASSES, { userId });
  await Promise.all(
    passes.map(async ({ id: passId }) => {
      await eraser.deleteRecords(PASS_ENTRIES, { passId });
      await eraseMessages(eraser, 'params.passId', passId);
    }),
  );
  await eraser.deleteRecords(PASSES, { userId });
}

/** The pictures of posts and of a catalogue belong to the complex or the partner, and stay. */
async function erasePhotos(eraser: Eraser, userId: string): Promise<void> {
  for (const { path } of await eraser.findRecords(PHOTOS, {
    userId,
    parentCollection: READINGS.name,
  })) {
    await eraser.updateRecords(READINGS, { photoUrl: path }, { photoUrl: null, thumbnail: null });
  }
  await eraser.deleteRecords(PHOTOS, { userId, parentCollection: READINGS.name });
  await eraser.deleteRecords(PHOTOS, { userId, parentCollection: null });
}

/** Other people's notifications may quote a comment or name a guest. */
async function eraseMessages(eraser: Eraser, fieldPath: string, value: string): Promise<void> {
  await eraser.deleteRecords(BROADCASTS, { [`message.${fieldPath}`]: value });
  await eraser.deleteRecords(NOTIFICATIONS, { [fieldPath]: value });
}
