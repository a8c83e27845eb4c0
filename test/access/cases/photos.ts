import { uploadPhotoContract } from '@/domain/operations/photos';
import { PHOTOS } from '@/domain/photo';
import { POSTS } from '@/domain/post';
import { type AccessCases, APPROVED_RESIDENTS } from '@/test/access/types';
import { buildPost } from '@/test/factories/news';
import { buildPhotoContent } from '@/test/factories/photos';

function createPhoto({ server, users }, parentCollection = null, parentId = null) {
  return server.database.putRecord(PHOTOS, {
    ...buildPhotoContent(),
    id: 'photo',
    userId: users.approved.id,
    parentCollection,
    parentId,
    deleteAt: null,
  });
}

export const cases: AccessCases = {
  collections: [
    {
      description: 'not attached yet',
      collection: PHOTOS,
      readers: ['approved'],
      createRecord: (fixture) => createPhoto(fixture),
      listFields: null,
    },
    {
      description: 'of a post',
      collection: PHOTOS,
      readers: ['pending', ...APPROVED_RESIDENTS, 'staff'],
      createRecord: async (fixture) =>
        createPhoto(
          fixture,
          POSTS.name,
          (await fixture.server.database.putRecord(POSTS, buildPost(fixture.complex))).id,
        ),
      listFields: null,
    },
  ],
  operations: [
    {
      contract: uploadPhotoContract,
      callers: [...APPROVED_RESIDENTS, 'staff', 'otherStaff', 'partner', 'otherPartner'],
      createInput: buildPhotoContent,
    },
  ],
};
