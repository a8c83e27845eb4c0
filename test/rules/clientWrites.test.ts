import { doc, setDoc, updateDoc, writeBatch } from 'firebase/firestore';

import { FEEDBACK } from '@/domain/feedback';
import { POSTS } from '@/domain/post';
import { createAccessFixture, getIdentity } from '@/test/access/fixture';
import { ACTORS } from '@/test/access/types';
import { buildUser } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { connectWithRules, isAllowed } from '@/test/support/rules';
import { createTestServer } from '@/test/support/server';

let fixture;
let userId;
let firestore;

beforeEach(async () => {
  fixture = await createAccessFixture(await createTestServer());
  userId = fixture.users.approved.id;
  firestore = await connectWithRules({ uid: userId });
});

async function findAllowedActors(sendWrite) {
  const results = await Promise.all(
    ACTORS.map(async (actor) =>
      isAllowed(sendWrite(await connectWithRules(getIdentity(fixture, actor)))),
    ),
  );
  return ACTORS.filter((_actor, index) => results[index]);
}

describe('a profile', () => {
  test('is changed only by its owner', async () => {
    const fields = { name: 'Anna', language: 'ru', mutedNotificationKinds: ['bills'] };

    expect(
      await findAllowedActors((client) => updateDoc(doc(client, 'users', userId), fields)),
    ).toEqual(['approved']);
  });

  test.each([
    { role: 'staff' },
    { roleComplexIds: ['other'] },
    { residentComplexIds: ['other'] },
    { approvedComplexIds: ['other'] },
    { partnerId: 'partner' },
    { email: 'other@kalitka.example' },
    { phone: '+79000001122' },
    { sessionsValidAfter: -1 },
    { inboxReadAt: 1 },
    { isAdmin: true },
    { name: '' },
    { name: 'x'.repeat(101) },
    { name: 7 },
    { language: 'de' },
    { mutedNotificationKinds: ['other'] },
    { mutedNotificationKinds: 'bills' },
  ])('refuses %j beside an allowed field', async (fields) => {
    expect(
      await isAllowed(updateDoc(doc(firestore, 'users', userId), { language: 'ru', ...fields })),
    ).toBe(false);
  });

  test('cannot be created by an Auth account for itself', async () => {
    const client = await connectWithRules({ uid: 'newcomer' });

    expect(
      await isAllowed(setDoc(doc(client, 'users/newcomer'), buildUser({ id: 'newcomer' }))),
    ).toBe(false);
  });

  test('does not carry a membership write through in a batch', async () => {
    const batch = writeBatch(firestore)
      .update(doc(firestore, 'users', userId), { name: 'Anna' })
      .set(doc(firestore, 'memberships', `${userId}_other`), { userId, status: 'approved' });

    expect(await isAllowed(batch.commit())).toBe(false);
  });
});

describe('a read mark', () => {
  async function buildMark(complex = fixture.complex) {
    const post = await fixture.server.database.putRecord(POSTS, buildPost(complex));
    return {
      id: `${userId}_${post.id}`,
      postId: post.id,
      userId,
      complexId: fixture.complex.id,
      publishedAt: post.publishedAt,
      isAlert: false,
      readAt: 1,
    };
  }

  test('is written only by its reader', async () => {
    const mark = await buildMark();

    expect(
      await findAllowedActors((client) => setDoc(doc(client, 'postReads', mark.id), mark)),
    ).toEqual(['approved']);
  });

  test.each([
    { extra: 1 },
    { readAt: 'now' },
    { publishedAt: 'x' },
    { isAlert: 'x' },
    { id: 'other' },
  ])('refuses %j', async (fields) => {
    const mark = await buildMark();

    expect(
      await isAllowed(setDoc(doc(firestore, 'postReads', mark.id), { ...mark, ...fields })),
    ).toBe(false);
  });

  test("refuses another complex's post", async () => {
    const mark = await buildMark({ id: 'other' });

    expect(await isAllowed(setDoc(doc(firestore, 'postReads', mark.id), mark))).toBe(false);
  });
});

describe('feedback', () => {
  function buildFeedback(fields = {}) {
    return {
      id: 'feedback',
      userId,
      text: 'The font is small',
      appVersion: '1.0.0',
      device: 'Pixel',
      at: 1,
      ...fields,
    };
  }

  test('is written only by its author', async () => {
    expect(
      await findAllowedActors((client) =>
        setDoc(doc(client, 'feedback/feedback'), buildFeedback()),
      ),
    ).toEqual(['approved']);
  });

  test.each([
    { text: '' },
    { text: 'x'.repeat(4001) },
    { appVersion: 1 },
    { device: 'x'.repeat(121) },
    { at: 'now' },
    { emailedAt: 1 },
  ])('refuses invalid field %#', async (fields) => {
    expect(
      await isAllowed(setDoc(doc(firestore, 'feedback/feedback'), buildFeedback(fields))),
    ).toBe(false);
  });

  test.each([
    [{ at: 2 }, true],
    [{ text: 'Rewritten' }, false],
  ])('sent again with %j is allowed: %s', async (fields, expectedResult) => {
    await fixture.server.database.putRecord(FEEDBACK, buildFeedback());

    expect(
      await isAllowed(setDoc(doc(firestore, 'feedback/feedback'), buildFeedback(fields))),
    ).toBe(expectedResult);
  });
});
