import { screen, waitFor } from '@testing-library/react-native';

import { JpegImage } from '@/components/JpegImage';
import { PHOTOS } from '@/domain/photo';
import { POST_READS, POSTS } from '@/domain/post';
import { createHousehold } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { buildPhotoContent } from '@/test/factories/photos';
import { database } from '@/test/support/clientDatabase';
import { renderApp, serverClock, tapControl, typeText } from '@/test/support/renderApp';

test('opening an alert marks it read', async () => {
  const { complex, resident } = await createHousehold(database);
  await database.putRecord(POSTS, buildPost(complex, { title: 'No hot water', isAlert: true }));
  await renderApp({ user: resident });

  await tapControl('1 Unread alert');
  await tapControl('Back');

  expect(await screen.findByLabelText('0 Unread alerts')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await database.listRecords(POST_READS, { userId: resident.id })).toHaveLength(1),
  );
});

test('a pinned alert that is the only post is not followed by "No news yet"', async () => {
  const { complex, resident } = await createHousehold(database);
  const alert = await database.putRecord(POSTS, buildPost(complex, { isAlert: true }));

  await renderApp({ user: resident });
  await screen.findByLabelText('1 Unread alert');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());

  expect(screen.getByText(alert.title)).toBeOnTheScreen();
  expect(screen.queryByText('No news yet')).toBeNull();
});

test('an alert past its end date is listed with the news, without the marker', async () => {
  const { complex, resident } = await createHousehold(database);
  await database.putRecord(
    POSTS,
    buildPost(complex, {
      title: 'Lift repair',
      isAlert: true,
      alertEndsAt: serverClock.getTime() - 1,
    }),
  );

  await renderApp({ user: resident });

  expect(await screen.findByText('Lift repair')).toBeOnTheScreen();
  expect(screen.queryByText('Alert')).toBeNull();
});

test('a post that is first opened offline names no time of a last update', async () => {
  const { complex, resident } = await createHousehold(database);
  const post = await database.putRecord(POSTS, buildPost(complex));
  const { setOnline } = await renderApp({ user: resident });
  await screen.findByText(post.title);
  setOnline(false);

  await tapControl(new RegExp(post.title));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('the feed shows a thumbnail without reading the photo', async () => {
  const { complex, resident } = await createHousehold(database);
  const { thumbnail } = buildPhotoContent();
  const post = await database.putRecord(
    POSTS,
    buildPost(complex, { imageUrl: 'photos/rink', thumbnail }),
  );
  const { backend } = await renderApp({
    user: resident,
    wrapBackend: (realBackend) => ({ ...realBackend, getRecord: jest.fn(realBackend.getRecord) }),
  });

  await screen.findByText(post.title);

  expect(screen.UNSAFE_getByType(JpegImage).props.base64).toBe(thumbnail);
  expect(backend.getRecord).not.toHaveBeenCalledWith(PHOTOS, 'rink');
});

test('staff publish a post with an image', async () => {
  const { complex, staff } = await createHousehold(database);
  const { phone } = await renderApp({ user: staff });
  phone.nextPhotos = [buildPhotoContent()];

  await tapControl('Manage');
  await tapControl('News');
  await tapControl('New post');
  await typeText('Title', 'Snow clearing');
  await typeText('Text', 'Please move your cars by 8:00.');
  await tapControl('Add photo');
  await tapControl('Choose from gallery');
  await tapControl('Publish');

  expect(await screen.findByText('Snow clearing')).toBeOnTheScreen();
  expect(await database.listRecords(POSTS, { complexId: complex.id })).toMatchObject([
    { imageUrl: expect.stringMatching(/^photos\//) },
  ]);
});

describe('a new alert', () => {
  let household;

  beforeEach(async () => {
    household = await createHousehold(database);
    await renderApp({ user: household.staff });
    await tapControl('Manage');
    await tapControl('News');
    await tapControl('New post');
    await typeText('Title', 'No hot water');
    await typeText('Text', 'Until 16:00.');
    await tapControl('Alert');
    await tapControl('Publish');
  });

  test('is published after a question', async () => {
    await tapControl('Notify');

    await screen.findByText('Post published');
    expect(await database.listRecords(POSTS, { complexId: household.complex.id })).toMatchObject([
      { isAlert: true },
    ]);
  });

  test('stays unsaved input when the question is declined', async () => {
    await tapControl('Cancel');
    await screen.findByRole('button', { name: 'Publish', disabled: false });

    await tapControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
